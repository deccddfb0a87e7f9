package memoryaid_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
)

func (f fixture) sendText(aid api.MemoryAid, text api.MemoryAidText) *apitest.Response {
	return f.user.Put("/memory-aids/"+aid.ID.String()+"/text", api.MemoryAidTextWrite{BaseRevision: aid.Revision, Text: text})
}

func (f fixture) listAids() []api.MemoryAid {
	return model.GetOrZero(f.user.ListChanges(0).MemoryAids)
}

func TestSaveText_PublishesNormalizedLociAtTheNextRevision(t *testing.T) {
	f := newFixture(t)
	text := apitest.BuildAidText("")
	text.Loci = []api.Locus{{Order: 0, Place: "Cafe\u0301 ", Item: "salt\x00"}, {Order: 1, Place: "Sink"}}

	f.sendText(f.user.CreateMemoryAid(f.chapterID), text).RequireStatus(http.StatusOK)

	stored := f.listAids()[0]
	assert.Equal(t, 2, stored.Revision)
	assert.Equal(t, []api.Locus{{Order: 0, Place: "Café ", Item: "salt"}, {Order: 1, Place: "Sink"}}, stored.Loci)
}

func TestSaveText_RejectsStaleRevision(t *testing.T) {
	f := newFixture(t)
	aid := f.user.CreateMemoryAid(f.chapterID)
	f.sendText(aid, apitest.BuildAidText("First device")).RequireStatus(http.StatusOK)

	f.sendText(aid, apitest.BuildAidText("Second device")).RequireError(api.ErrorCodeRevisionConflict)

	assert.Equal(t, "First device", f.listAids()[0].Body)
}

func TestSaveText_AcceptsStaleRevisionWithEqualText(t *testing.T) {
	f := newFixture(t)
	aid := f.user.CreateMemoryAid(f.chapterID)
	f.sendText(aid, apitest.BuildAidText("Both devices")).RequireStatus(http.StatusOK)

	stored := apitest.Decode[api.MemoryAid](f.sendText(aid, apitest.BuildAidText("Both devices")))

	assert.Equal(t, 2, stored.Revision)
}

func TestSaveText_RejectsBodyPastTheLimit(t *testing.T) {
	f := newFixture(t)

	response := f.sendText(f.user.CreateMemoryAid(f.chapterID), apitest.BuildAidText(strings.Repeat("a", 10_001)))

	response.RequireError(api.ErrorCodeInvalidRequest)
}

func TestSaveText_DoesNotRestoreAidOfDeletedChapter(t *testing.T) {
	f := newFixture(t)
	aid := f.user.CreateMemoryAid(f.chapterID)
	f.user.Delete("/chapters/" + f.chapterID.String()).RequireStatus(http.StatusNoContent)

	f.sendText(aid, apitest.BuildAidText("Late")).RequireError(api.ErrorCodeRecordDeleted)

	assert.Empty(t, f.listAids())
}
