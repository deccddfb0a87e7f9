package page_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
)

func TestSavePageText_IncrementsRevisionOnlyWhenTextChanges(t *testing.T) {
	f := newFixture(t)
	edited := f.saveText(f.importPage("ce11"), "cell")
	assert.Equal(t, 2, edited.Revision)
	assert.Equal(t, 2, f.approve(edited).Revision)
}

func TestSavePageText_EditReturnsApprovedPageToReview(t *testing.T) {
	f := newFixture(t)
	approved := f.approve(f.importPage("cell"))
	assert.Equal(t, api.PageStatusApproved, approved.Status)
	assert.Equal(t, api.PageStatusNeedsReview, f.saveText(approved, "cell wall").Status)
}

func TestSavePageText_RejectsStaleRevision(t *testing.T) {
	f := newFixture(t)
	stale := f.importPage("ce11")
	current := f.saveText(stale, "cell")
	f.SendPageText(stale, stale.EditedText, true).RequireError(api.ErrorCodeRevisionConflict)
	assert.Equal(t, current, f.GetPage(stale.ID))
}

func TestSavePageText_AcceptsStaleRevisionWithIdenticalText(t *testing.T) {
	f := newFixture(t)
	stale := f.importPage("ce11")
	f.saveText(stale, "cell")
	assert.Equal(t, api.PageStatusApproved, apitest.Decode[api.Page](f.SendPageText(stale, "cell", true)).Status)
}

func TestSavePageText_RepeatedKeyDoesNotUndoLaterWrite(t *testing.T) {
	f := newFixture(t)
	original := f.importPage("ce11")
	retrying := f.WithHeader("Idempotency-Key", uuid.NewString())
	first := apitest.Decode[api.Page](retrying.SendPageText(original, "cell", true))
	later := f.saveText(first, "cell wall")
	assert.Equal(t, later, apitest.Decode[api.Page](retrying.SendPageText(original, "cell", true)))
}

func TestSavePageText_AppliesOnlyNFCAndNULRemoval(t *testing.T) {
	f := newFixture(t)
	saved := f.saveText(f.importPage(""), " cafe\u0301\x00 10² '); DROP TABLE pages;--\n\n")
	assert.Equal(t, " café 10² '); DROP TABLE pages;--\n\n", saved.EditedText)
}

func TestSavePageText_StoresFlaggedWords(t *testing.T) {
	f := newFixture(t)
	original := f.importPage("ce11 wa11")
	write := api.PageTextWrite{BaseRevision: original.Revision, Text: "cell wa11", FlaggedWords: []string{"wa11\x00"}}
	f.Put(buildPath(original)+"/text", write).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"wa11"}, f.GetPage(original.ID).FlaggedWords)
}

func TestSavePageText_LimitsLengthInCharacters(t *testing.T) {
	f := newFixture(t)
	longest := f.saveText(f.importPage(""), strings.Repeat("é", 50_000))
	f.SendPageText(longest, longest.EditedText+"e", false).RequireError(api.ErrorCodePageTextTooLong)
}

func TestSavePageText_ApprovesPictureWithoutText(t *testing.T) {
	f := newFixture(t)
	approved := f.approve(f.importPage(""))
	assert.Equal(t, api.PageStatusApproved, approved.Status)
	assert.False(t, approved.HasText)
}

func TestSavePageText_TypesInFailedPage(t *testing.T) {
	f := newFixture(t)
	failed := f.extract(f.UploadPhoto(f.chapter.ID), failingEngine)
	assert.Equal(t, api.PageStatusNeedsReview, f.saveText(failed, "cell").Status)
}

func TestSavePageText_RejectsExtractionThatIsNoCandidate(t *testing.T) {
	f := newFixture(t)
	other := f.importPage("wall")
	pending := f.rerun(f.importPage("cell"))
	for _, extractionID := range []uuid.UUID{other.LatestExtractionID, pending.LatestExtractionID, uuid.New()} {
		f.sendAcceptance(pending, extractionID, "cell").RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestUpdatePage_ChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	dismissedID := uuid.New()
	updated := f.update(f.approve(f.importPage("cell")), apitest.JSON{"rotation": 270, "dismissedExtractionId": dismissedID})
	updated = f.update(updated, apitest.JSON{"sortOrder": 4})

	assert.Equal(t, 270, updated.Rotation)
	assert.Equal(t, 4, updated.SortOrder)
	assert.Equal(t, &dismissedID, updated.DismissedExtractionID)
	assert.Equal(t, api.PageStatusApproved, updated.Status)
}

func TestUpdatePage_DerivesPageNumberFromLabel(t *testing.T) {
	f := newFixture(t)
	subject := f.importPage("cell")
	for label, expected := range map[string]*int{"227": new(227), "xix": nil, "": nil, "-3": nil, "99999999999999999999": nil} {
		assert.Equal(t, expected, f.update(subject, apitest.JSON{"pageLabel": label}).PageNumber, "label=%q", label)
	}
}

func TestUpdatePage_MovesUnapprovedPage(t *testing.T) {
	f := newFixture(t)
	target := f.CreateChapter(f.chapter.BookID)
	assert.Equal(t, target.ID, f.update(f.importPage("cell"), apitest.JSON{"chapterId": target.ID}).ChapterID)
}

func TestUpdatePage_RefusesMoveAfterAnyApproval(t *testing.T) {
	f := newFixture(t)
	edited := f.saveText(f.approve(f.importPage("cell")), "cell wall")
	target := f.CreateChapter(f.chapter.BookID)
	f.Patch(buildPath(edited), apitest.JSON{"chapterId": target.ID}).RequireError(api.ErrorCodePageMoveAfterApproval)
}

func TestUpdatePage_MoveToDeletedChapterKeepsPage(t *testing.T) {
	f := newFixture(t)
	subject, target := f.importPage("cell"), f.CreateChapter(f.chapter.BookID)
	f.Delete("/chapters/" + target.ID.String()).RequireStatus(http.StatusNoContent)
	f.Patch(buildPath(subject), apitest.JSON{"chapterId": target.ID}).RequireError(api.ErrorCodeInvalidRequest)
	assert.Equal(t, subject, f.GetPage(subject.ID))
}

func TestDeletePage_PublishesDeletionAndRefusesLaterWrites(t *testing.T) {
	f := newFixture(t)
	deleted := f.importPage("cell")
	f.Delete(buildPath(deleted)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &[]api.Deletion{{RecordType: api.RecordTypePages, ID: deleted.ID}}, f.ListChanges(deleted.ChangeSequence).Deletions)
	f.SendPageText(deleted, "cell wall", false).RequireError(api.ErrorCodeRecordDeleted)
	f.Get("/extractions/" + deleted.ExtractionID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestGetExtraction_HidesPendingExtraction(t *testing.T) {
	f := newFixture(t)
	f.Get("/extractions/" + f.UploadPhoto(f.chapter.ID).LatestExtractionID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestPageRoutes_HideAnotherUsersRecords(t *testing.T) {
	owner := newFixture(t)
	other := addUser(t, owner.server)
	owned, file := owner.importPage("cell"), apitest.BuildJPEG(t, 60, 80)
	for _, response := range []*apitest.Response{
		other.SendPhoto(owner.chapter.ID, file, nil),
		other.SendPhoto(other.chapter.ID, file, apitest.JSON{"id": owned.ID}),
		other.Patch(buildPath(owned), apitest.JSON{"rotation": 90}),
		other.SendPageText(owned, "wall", true),
		other.sendRerun(owned, uuid.New()),
		other.sendRetake(owned, uuid.New()),
		other.Delete(buildPath(owned)),
		other.Get("/extractions/" + owned.ExtractionID.String()),
	} {
		response.RequireError(api.ErrorCodeNotFound)
	}
	assert.Equal(t, []api.Page{owned}, owner.ListPages())
	assert.Empty(t, other.ListPages())
}

func TestPageRoutes_RefuseReferencesToAnotherUsersRecords(t *testing.T) {
	owner := newFixture(t)
	other := addUser(t, owner.server)
	ownedExtractionID, subject := owner.importPage("cell").LatestExtractionID, other.importPage("wall")

	other.Patch(buildPath(subject), apitest.JSON{"chapterId": owner.chapter.ID}).RequireError(api.ErrorCodeInvalidRequest)
	other.sendAcceptance(subject, ownedExtractionID, "wall").RequireError(api.ErrorCodeInvalidRequest)
	other.sendRerun(subject, ownedExtractionID).RequireError(api.ErrorCodeInvalidRequest)
	assert.Equal(t, subject, other.GetPage(subject.ID))
}
