package studyengine

import (
	"context"
	"log/slog"
	"time"
)

// FallbackDrafter drafts with Fallback when Primary fails or exceeds Timeout, so that every approved page gets items.
type FallbackDrafter struct {
	Primary, Fallback ItemDrafter
	Timeout           time.Duration
}

// DraftItems implements ItemDrafter.
func (d FallbackDrafter) DraftItems(ctx context.Context, request ItemRequest) ([]Item, error) {
	return callWithFallback(ctx, "draft items", d.Timeout, request, d.Primary.DraftItems, d.Fallback.DraftItems)
}

// FallbackGrader grades with Fallback when Primary fails or exceeds Timeout. Grade.GradedBy says which one did.
type FallbackGrader struct {
	Primary, Fallback Grader
	Timeout           time.Duration
}

// GradeAnswer implements Grader.
func (g FallbackGrader) GradeAnswer(ctx context.Context, request GradingRequest) (Grade, error) {
	return callWithFallback(ctx, "grade answer", g.Timeout, request, g.Primary.GradeAnswer, g.Fallback.GradeAnswer)
}

// FallbackAidDrafter drafts with Fallback when Primary fails or exceeds Timeout.
type FallbackAidDrafter struct {
	Primary, Fallback AidDrafter
	Timeout           time.Duration
}

// DraftAid implements AidDrafter.
func (d FallbackAidDrafter) DraftAid(ctx context.Context, request AidRequest) (Aid, error) {
	return callWithFallback(ctx, "draft aid", d.Timeout, request, d.Primary.DraftAid, d.Fallback.DraftAid)
}

func callWithFallback[Request, Result any](
	ctx context.Context, operation string, timeout time.Duration, request Request, primary, fallback func(context.Context, Request) (Result, error),
) (Result, error) {
	primaryCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	result, err := primary(primaryCtx, request)
	if err == nil || ctx.Err() != nil {
		return result, err
	}
	slog.WarnContext(ctx, "study engine failed; using the fallback", "operation", operation, "error", err)
	return fallback(ctx, request)
}
