package httpserver_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
	"dogear/server/internal/pdfdocument/pdftest"
)

var publicOperations = []string{
	"GET /health/live",
	"GET /health/ready",
	"POST /auth/email/request",
	"POST /auth/email/verify",
	"POST /auth/google",
}

// operationsWithoutRecordID act on the sender's own account, or on the catalogue that all users share.
var operationsWithoutRecordID = []string{
	"DELETE /auth/session",
	"DELETE /account",
	"DELETE /account/data",
	"GET /changes",
	"GET /transcribe/status",
	"GET /books/lookup",
	"GET /covers/{isbn}",
}

// fixture is a user with one record of each type.
type fixture struct {
	t               *testing.T
	client          *apitest.Client
	bookID          uuid.UUID
	chapterID       uuid.UUID
	correctionID    uuid.UUID
	page            api.Page
	importID        uuid.UUID
	transcriptionID uuid.UUID
	drawingKey      string
	aidID           uuid.UUID
	aidDraftID      uuid.UUID
	// turn is an answered turn about a second page, which is approved.
	turn          api.TutorTurnRequest
	itemID        uuid.UUID
	attemptID     uuid.UUID
	errorEntryID  uuid.UUID
	reviewStateID uuid.UUID
}

var onePagePDF = pdftest.Build(pdftest.NewTextPage("The cell membrane controls entry."))

func createFixture(t *testing.T, server *apitest.Server) fixture {
	t.Helper()
	client := server.SignIn(t)
	f := fixture{t: t, client: client, bookID: client.CreateBook().ID, importID: uuid.New()}
	f.chapterID = client.CreateChapter(f.bookID).ID
	f.correctionID = client.CreateWordCorrection(f.bookID).ID

	pageID := client.UploadPhoto(f.chapterID).ID
	require.NoError(t, server.RunExtractions(t.Context(), client, apitest.NewStubEngine(extraction.Result{})))
	f.page = client.GetPage(pageID)
	client.SendPDF(f.importID, f.chapterID, onePagePDF).RequireStatus(http.StatusNoContent)

	f.turn = api.TutorTurnRequest{
		TurnID:    uuid.New(),
		SessionID: uuid.New(),
		ChapterID: f.chapterID,
		PageIds:   []uuid.UUID{client.CreatePage(f.chapterID, "The cell membrane controls entry.", true).ID},
		Depth:     api.TutorDepthBrief,
		Question:  "What controls entry?",
	}
	client.Post("/tutor/turn", f.turn).RequireStatus(http.StatusOK)
	f.aidID, f.aidDraftID = client.CreateMemoryAid(f.chapterID).ID, client.StartAidDraft(f.chapterID)

	f.itemID = client.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID
	f.attemptID = client.CreateAttempt(f.itemID, "The membrane.").ID
	f.errorEntryID = client.CreateErrorEntry(f.attemptID).ID
	f.reviewStateID = client.CreateReviewState(f.itemID).ID
	f.transcriptionID = client.CreateTranscription(f.chapterID, []byte("audio")).ID
	f.drawingKey = client.CreateDrawing(f.chapterID)
	return f
}

func (f fixture) buildNextTurn(override func(turn *api.TutorTurnRequest)) request {
	turn := f.turn
	turn.TurnID = uuid.New()
	override(&turn)
	return request{body: turn}
}

func buildWordCorrection(bookID uuid.UUID) api.NewWordCorrection {
	return api.NewWordCorrection{BookID: bookID, Reading: "rnem", Correction: "mem", CreatedAt: time.Now()}
}

func (f fixture) buildPhotoForm(pageID, chapterID uuid.UUID) apitest.RawBody {
	fields := apitest.JSON{"id": pageID, "chapterId": chapterID, "importId": uuid.New(), "sortOrder": 1}
	return apitest.BuildForm(f.t, fields, apitest.BuildJPEG(f.t, 60, 80))
}

func (f fixture) buildRetakeForm(extractionID uuid.UUID) apitest.RawBody {
	return apitest.BuildForm(f.t, apitest.JSON{"extractionId": extractionID}, apitest.BuildJPEG(f.t, 60, 80))
}

func (f fixture) buildPDFForm(importID, chapterID uuid.UUID) apitest.RawBody {
	return apitest.BuildForm(f.t, apitest.JSON{"id": importID, "chapterId": chapterID, "fileName": "Biology.pdf"}, onePagePDF)
}

func (f fixture) buildTextWrite(extractionID *uuid.UUID) api.PageTextWrite {
	return api.PageTextWrite{BaseRevision: f.page.Revision, Text: "Changed", FlaggedWords: []string{}, ExtractionID: extractionID}
}

var ownershipCases = []ownershipCase{
	{operation: "PUT /books/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.bookID, api.NewBook{Title: "Changed"}}
	}},
	{operation: "PATCH /books/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.bookID, apitest.JSON{"title": "Changed"}}
	}},
	{operation: "DELETE /books/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.bookID}
	}},

	{operation: "PUT /chapters/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.chapterID, api.NewChapter{BookID: sender.bookID, Title: "Changed"}}
	}},
	{operation: "PUT /chapters/{id}", field: "bookId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), api.NewChapter{BookID: target.bookID, Title: "Added"}}
	}},
	{operation: "PATCH /chapters/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.chapterID, apitest.JSON{"title": "Changed"}}
	}},
	{operation: "DELETE /chapters/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.chapterID}
	}},

	{operation: "PUT /word-corrections/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.correctionID, buildWordCorrection(sender.bookID)}
	}},
	{operation: "PUT /word-corrections/{id}", field: "bookId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), buildWordCorrection(target.bookID)}
	}},
	{operation: "DELETE /word-corrections/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.correctionID}
	}},

	{operation: "POST /pages", field: "id", buildRequest: func(target, sender fixture) request {
		return request{body: sender.buildPhotoForm(target.page.ID, sender.chapterID)}
	}},
	{operation: "POST /pages", field: "chapterId", buildRequest: func(target, sender fixture) request {
		return request{body: sender.buildPhotoForm(uuid.New(), target.chapterID)}
	}},
	{operation: "PATCH /pages/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.page.ID, apitest.JSON{"rotation": 90}}
	}},
	{operation: "PATCH /pages/{id}", field: "chapterId", refusal: api.ErrorCodeInvalidRequest, buildRequest: func(target, sender fixture) request {
		return request{sender.page.ID, apitest.JSON{"chapterId": target.chapterID}}
	}},
	{operation: "DELETE /pages/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.page.ID}
	}},
	{operation: "PUT /pages/{id}/text", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.page.ID, target.buildTextWrite(nil)}
	}},
	{operation: "PUT /pages/{id}/text", field: "extractionId", refusal: api.ErrorCodeInvalidRequest, buildRequest: func(target, sender fixture) request {
		return request{sender.page.ID, sender.buildTextWrite(&target.page.LatestExtractionID)}
	}},
	{operation: "POST /pages/{id}/ocr", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.page.ID, apitest.JSON{"extractionId": uuid.New()}}
	}},
	{operation: "POST /pages/{id}/ocr", field: "extractionId", refusal: api.ErrorCodeInvalidRequest, buildRequest: func(target, sender fixture) request {
		return request{sender.page.ID, apitest.JSON{"extractionId": target.page.LatestExtractionID}}
	}},
	{operation: "POST /pages/{id}/image", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.page.ID, sender.buildRetakeForm(uuid.New())}
	}},
	{operation: "POST /pages/{id}/image", field: "extractionId", refusal: api.ErrorCodeInvalidRequest, buildRequest: func(target, sender fixture) request {
		return request{sender.page.ID, sender.buildRetakeForm(target.page.LatestExtractionID)}
	}},
	{operation: "GET /extractions/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.page.LatestExtractionID}
	}},
	{operation: "GET /media/{key}", field: "key", buildRequest: func(target, _ fixture) request {
		return request{pathValue: *target.page.ImageKey}
	}},

	{operation: "POST /imports", field: "id", buildRequest: func(target, sender fixture) request {
		return request{body: sender.buildPDFForm(target.importID, sender.chapterID)}
	}},
	{operation: "POST /imports", field: "chapterId", buildRequest: func(target, sender fixture) request {
		return request{body: sender.buildPDFForm(uuid.New(), target.chapterID)}
	}},
	{operation: "DELETE /imports/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.importID}
	}},
	{operation: "POST /imports/{id}/outline", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.importID, apitest.JSON{}}
	}},
	{operation: "POST /imports/{id}/previews", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.importID, apitest.JSON{"pageIndexes": []int{0}}}
	}},
	{operation: "POST /imports/{id}/pages", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.importID, api.PdfRange{PageCount: 1}}
	}},

	{operation: "POST /transcribe", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.BuildRecordingForm(target.t, target.chapterID, []byte("audio"))}
	}},
	{operation: "GET /transcriptions/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.transcriptionID}
	}},
	{operation: "DELETE /transcriptions/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.transcriptionID}
	}},
	{operation: "POST /handwriting", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.BuildPenInput(target.chapterID)}
	}},
	{operation: "POST /drawings", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.BuildPenInput(target.chapterID)}
	}},
	{operation: "GET /media/{key}", field: "drawingKey", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.drawingKey}
	}},

	{operation: "PUT /memory-aids/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.aidID, api.NewMemoryAid{ChapterID: sender.chapterID, Type: api.MemoryAidTypeStory, Text: apitest.BuildAidText("")}}
	}},
	{operation: "PUT /memory-aids/{id}", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), api.NewMemoryAid{ChapterID: target.chapterID, Type: api.MemoryAidTypeStory, Text: apitest.BuildAidText("")}}
	}},
	{operation: "PUT /memory-aids/{id}/text", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.aidID, api.MemoryAidTextWrite{BaseRevision: 1, Text: apitest.BuildAidText("Edited")}}
	}},
	{operation: "DELETE /memory-aids/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.aidID}
	}},
	{operation: "POST /memory-aid-terms", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.JSON{"chapterId": target.chapterID}}
	}},
	{operation: "PUT /memory-aid-drafts/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.aidDraftID, apitest.BuildAidDraftRequest(sender.chapterID)}
	}},
	{operation: "PUT /memory-aid-drafts/{id}", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), apitest.BuildAidDraftRequest(target.chapterID)}
	}},
	{operation: "GET /memory-aid-drafts/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.aidDraftID}
	}},
	{operation: "DELETE /memory-aid-drafts/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.aidDraftID}
	}},

	{operation: "POST /tutor/turn", field: "turnId", buildRequest: func(target, sender fixture) request {
		return sender.buildNextTurn(func(turn *api.TutorTurnRequest) { turn.TurnID = target.turn.TurnID })
	}},
	{operation: "POST /tutor/turn", field: "sessionId", buildRequest: func(target, sender fixture) request {
		return sender.buildNextTurn(func(turn *api.TutorTurnRequest) { turn.SessionID = target.turn.SessionID })
	}},
	{operation: "POST /tutor/turn", field: "chapterId", buildRequest: func(target, sender fixture) request {
		return sender.buildNextTurn(func(turn *api.TutorTurnRequest) { turn.ChapterID = target.chapterID })
	}},
	{operation: "POST /tutor/turn", field: "pageIds", refusal: api.ErrorCodePageNotApproved, buildRequest: func(target, sender fixture) request {
		return sender.buildNextTurn(func(turn *api.TutorTurnRequest) { turn.PageIds = target.turn.PageIds })
	}},
	{operation: "POST /tutor/turn/{id}/stop", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.turn.TurnID}
	}},
	{operation: "POST /tutor/suggestions", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.JSON{"chapterId": target.chapterID, "pageIds": target.turn.PageIds}}
	}},
	{operation: "POST /tutor/suggestions", field: "pageIds", refusal: api.ErrorCodePageNotApproved, buildRequest: func(target, sender fixture) request {
		return request{body: apitest.JSON{"chapterId": sender.chapterID, "pageIds": target.turn.PageIds}}
	}},
	{operation: "DELETE /tutor/sessions/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.turn.SessionID}
	}},

	{operation: "PUT /practice-items/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.itemID, apitest.BuildPracticeItem(sender.chapterID)}
	}},
	{operation: "PUT /practice-items/{id}", field: "chapterId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), apitest.BuildPracticeItem(target.chapterID)}
	}},
	{operation: "PATCH /practice-items/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.itemID, apitest.JSON{"prompt": "Changed"}}
	}},
	{operation: "DELETE /practice-items/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{pathValue: target.itemID}
	}},
	{operation: "POST /attempts", field: "id", buildRequest: func(target, sender fixture) request {
		attempt := apitest.BuildAttempt(sender.itemID, "Changed")
		attempt.ID = target.attemptID
		return request{body: attempt}
	}},
	{operation: "POST /attempts", field: "itemId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.BuildAttempt(target.itemID, "Added")}
	}},
	{operation: "PATCH /attempts/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.attemptID, apitest.JSON{"score": 100}}
	}},
	{operation: "POST /grade", field: "attemptId", buildRequest: func(target, _ fixture) request {
		return request{body: apitest.JSON{"attemptId": target.attemptID}}
	}},
	{operation: "PUT /error-entries/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.errorEntryID, api.NewErrorEntry{AttemptID: sender.attemptID, CreatedAt: time.Now()}}
	}},
	{operation: "PUT /error-entries/{id}", field: "attemptId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), api.NewErrorEntry{AttemptID: target.attemptID, CreatedAt: time.Now()}}
	}},
	{operation: "PATCH /error-entries/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.errorEntryID, apitest.JSON{"note": "Changed"}}
	}},
	{operation: "PUT /review-states/{id}", field: "id", buildRequest: func(target, sender fixture) request {
		return request{target.reviewStateID, apitest.BuildReviewState(sender.itemID)}
	}},
	{operation: "PUT /review-states/{id}", field: "itemId", buildRequest: func(target, _ fixture) request {
		return request{uuid.New(), apitest.BuildReviewState(target.itemID)}
	}},
	{operation: "PATCH /review-states/{id}", field: "id", buildRequest: func(target, _ fixture) request {
		return request{target.reviewStateID, api.ReviewStateUpdate{Ease: 2.6, IntervalDays: 6, DueAt: "2026-03-08"}}
	}},
}
