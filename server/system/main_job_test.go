//go:build system && linux

package system_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument/pdftest"
	"dogear/server/internal/speech/speechtest"
	"dogear/server/internal/systemtest"
)

// TestMainJob follows one learner from sign-in to account deletion, with a phone on one API and a tablet on the other.
func TestMainJob(t *testing.T) {
	stack := startStack(t)
	phone := newFixture(t, stack)
	tablet := phone
	tablet.Client = phone.WithBaseURL(stack.APIs[1].URL)

	phone.checkLiveUpdate()
	pages := importPages(phone, tablet)
	page := editAndApprove(t, phone, tablet, pages[0])
	checkTutorTurn(t, phone, tablet, page)
	checkGrading(t, phone, tablet, page)
	checkTranscription(t, tablet)
	checkAccountDeletion(t, phone, tablet)
}

func importPages(phone, tablet fixture) []api.Page {
	phone.SendPhoto(phone.chapter.ID, buildPhoto(phone.t, membraneText), nil).RequireStatus(http.StatusOK)
	importPath := phone.UploadPDF(phone.chapter.ID, pdftest.Locked)
	tablet.Post(importPath+"/outline", apitest.JSON{}).RequireError(api.ErrorCodePdfPasswordRequired)
	phone.Post(importPath+"/previews", apitest.JSON{"password": pdftest.Password, "pageIndexes": []int{0, 1}}).RequireStatus(http.StatusOK)
	tablet.Post(importPath+"/pages", api.PdfRange{Password: new(pdftest.Password), PageCount: 2, FirstSortOrder: 1}).RequireStatus(http.StatusNoContent)

	pages := tablet.waitForPages(3)
	tablet.assertPagesAreRead(pages, membraneText, "First locked page", "Second locked page")
	return pages
}

func editAndApprove(t *testing.T, phone, tablet fixture, page api.Page) api.Page {
	text := strings.Join([]string{membraneText, osmosisText, speechtest.SpokenText + "."}, " ")
	edited := apitest.Decode[api.Page](phone.SendPageText(page, text, false))
	tablet.SendPageText(page, nucleusText, true).RequireError(api.ErrorCodeRevisionConflict)
	tablet.Post("/tutor/turn", tablet.buildTutorTurn("What is osmosis?")).RequireError(api.ErrorCodePageNotApproved)

	approved := apitest.Decode[api.Page](tablet.SendPageText(edited, text, true))
	require.Equal(t, api.PageStatusApproved, approved.Status)
	return approved
}

func checkTutorTurn(t *testing.T, phone, tablet fixture, page api.Page) {
	const receivedLength = 5
	turn := phone.buildTutorTurn("What is osmosis?")
	text, answer := readTutorStream(t, phone.Post("/tutor/turn", turn))
	require.NotEmpty(t, answer.Citations)
	assert.Equal(t, page.ID, answer.Citations[0].PageID)
	assert.Equal(t, osmosisText, answer.Citations[0].Quote)

	turn.Offset = new(receivedLength)
	remainingText, resumedAnswer := readTutorStream(t, tablet.Post("/tutor/turn", turn))
	assert.Equal(t, text[receivedLength:], remainingText)
	assert.Equal(t, answer, resumedAnswer)
	assert.Len(t, *tablet.ListChanges(0).TutorMessages, 2, "one question and one answer")
}

func readTutorStream(t *testing.T, response *apitest.Response) (text string, answer api.TutorMessage) {
	t.Helper()
	response.RequireStatus(http.StatusOK)
	var event api.TutorEvent
	for data := range strings.SplitSeq(strings.TrimSpace(string(response.Body)), "\n\n") {
		event = api.TutorEvent{}
		require.NoError(t, json.Unmarshal([]byte(strings.TrimPrefix(data, "data: ")), &event))
		text += model.GetOrZero(event.Text)
	}
	require.Equal(t, api.TutorEventTypeDone, event.Type)
	return text, *event.Answer
}

func checkGrading(t *testing.T, phone, tablet fixture, page api.Page) {
	items := phone.waitForItems(page.ID)
	index := slices.IndexFunc(items, func(item api.PracticeItem) bool { return item.Mode == api.PracticeModeTyping })
	require.GreaterOrEqual(t, index, 0, "no typing item in items=%v", items)
	attempt := phone.CreateAttempt(items[index].ID, items[index].PassageText)

	graded := apitest.Decode[api.Attempt](tablet.Post("/grade", api.GradeRequest{AttemptID: attempt.ID}))

	assert.GreaterOrEqual(t, model.GetOrZero(graded.Score), 70)
}

func checkTranscription(t *testing.T, device fixture) {
	transcription := device.transcribe(speechtest.Recording)
	require.Equal(t, api.TranscriptionStatusDone, transcription.Status, "errorCode=%s", model.GetOrZero(transcription.ErrorCode))
	assert.Contains(t, transcription.Text, "phospholipid bilayer")
}

func checkAccountDeletion(t *testing.T, phone, tablet fixture) {
	tablet.CreateDrawing(tablet.chapter.ID)
	require.NotEmpty(t, phone.stack.ListObjectKeys(t))
	socket := tablet.OpenSocket()
	socket.RequireChanged()

	phone.deleteAccount()

	socket.RequireRefusal(api.ErrorCodeAccountDeleted)
	tablet.Get("/changes?cursor=0").RequireError(api.ErrorCodeAccountDeleted)
	waitUntilBucketIsEmpty(t, phone.stack)
	for _, process := range slices.Concat(phone.stack.APIs, phone.stack.Workers) {
		assertLogIsClean(t, process, phone.Token, phone.User.Email, pdftest.Password, membraneText)
	}
}

func assertLogIsClean(t *testing.T, process *systemtest.Process, privateValues ...string) {
	t.Helper()
	for _, forbidden := range append(privateValues, `"level":"ERROR"`) {
		assert.NotContains(t, process.ReadLog(), forbidden, "process=%s", process.Name)
	}
}
