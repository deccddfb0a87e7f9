package studyengine_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/studyengine"
)

type unresponsiveGrader struct{}

func (unresponsiveGrader) GradeAnswer(ctx context.Context, _ studyengine.GradingRequest) (studyengine.Grade, error) {
	<-ctx.Done()
	return studyengine.Grade{}, ctx.Err()
}

type constantGrader int

func (score constantGrader) GradeAnswer(context.Context, studyengine.GradingRequest) (studyengine.Grade, error) {
	return studyengine.Grade{Score: int(score)}, nil
}

func TestFallbackGrader_UsesFallbackAfterTimeout(t *testing.T) {
	grader := studyengine.FallbackGrader{Primary: unresponsiveGrader{}, Fallback: constantGrader(80), Timeout: time.Nanosecond}

	grade, err := grader.GradeAnswer(t.Context(), studyengine.GradingRequest{})

	require.NoError(t, err)
	assert.Equal(t, 80, grade.Score)
}

func TestFallbackGrader_StopsWhenTheCallerCancels(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	grader := studyengine.FallbackGrader{Primary: unresponsiveGrader{}, Fallback: constantGrader(80), Timeout: time.Hour}

	_, err := grader.GradeAnswer(ctx, studyengine.GradingRequest{})

	assert.ErrorIs(t, err, context.Canceled)
}
