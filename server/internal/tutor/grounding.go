package tutor

import (
	"cmp"
	"context"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
)

// sources is the only page text that an engine may read.
type sources struct {
	pages []studyengine.Page
	// uncheckedPageCount counts the chapter's pages that are not approved.
	uncheckedPageCount int
}

// loadSources counts one engine call against the user's limit, and returns the chapter's approved
// pages that are in pageIDs, or all of them if pageIDs is empty.
func (s *Service) loadSources(ctx context.Context, userID, chapterID uuid.UUID, pageIDs []uuid.UUID) (sources, error) {
	if err := s.Limiter.Consume(ctx, ratelimit.StudyEngineCalls, userID.String(), 1); err != nil {
		return sources{}, err
	}
	if err := s.DB.FindRecord(ctx, userID, chapterID, &model.Chapter{}); err != nil {
		return sources{}, err
	}
	pages, err := listChapterPages(ctx, s.DB, userID, chapterID)
	if err != nil {
		return sources{}, err
	}
	var loaded sources
	for index, page := range pages {
		isChosen := len(pageIDs) == 0 || slices.Contains(pageIDs, page.ID)
		if page.Status != api.PageStatusApproved {
			loaded.uncheckedPageCount++
		} else if isChosen && strings.TrimSpace(page.EditedText) != "" {
			label := cmp.Or(page.PageLabel, strconv.Itoa(index+1))
			loaded.pages = append(loaded.pages, studyengine.Page{ID: page.ID.String(), Label: label, Text: page.EditedText})
		}
	}
	if len(loaded.pages) == 0 {
		return sources{}, apperror.New(api.ErrorCodePageNotApproved, "no chosen page of chapterId=%s has approved text", chapterID)
	}
	return loaded, nil
}

// buildEngineRequest adds the session's history. An earlier answer is left out if it quotes text
// that is no longer among pages, since it would carry that text to the engine.
func buildEngineRequest(request api.TutorTurnRequest, pages []studyengine.Page, earlierMessages []model.TutorMessage) studyengine.TutorRequest {
	engineRequest := studyengine.TutorRequest{Pages: pages, Question: request.Question, Depth: studyengine.Depth(request.Depth)}
	var question string
	for _, message := range earlierMessages {
		if message.Role == api.TutorRoleUser {
			question = message.Text
			continue
		}
		turn := studyengine.Turn{Question: question}
		citations := convertFromAPICitations(message.Citations)
		if len(studyengine.FilterVerifiedCitations(citations, pages)) == len(citations) {
			turn.Answer, turn.Citations = message.Text, citations
		}
		if message.TurnID == model.GetOrZero(request.ReplacedTurnID) {
			engineRequest.ReplacedAnswer = turn.Answer
		} else {
			engineRequest.History = append(engineRequest.History, turn)
		}
	}
	return engineRequest
}

func convertFromAPICitations(citations []api.Citation) []studyengine.Citation {
	converted := make([]studyengine.Citation, len(citations))
	for index, citation := range citations {
		converted[index] = studyengine.Citation{Number: citation.Number, PageID: citation.PageID.String(), Quote: citation.Quote}
	}
	return converted
}

// verifyCitations returns the citations that quote pages, and drops the others.
func verifyCitations(citations []studyengine.Citation, pages []studyengine.Page) []api.Citation {
	var verified []api.Citation
	for _, citation := range studyengine.FilterVerifiedCitations(citations, pages) {
		verified = append(verified, api.Citation{
			Number: citation.Number,
			// A verified citation has the id of one of pages.
			PageID:  uuid.MustParse(citation.PageID),
			Quote:   citation.Quote,
			Heading: model.OmitZero(citation.Heading),
		})
	}
	return verified
}
