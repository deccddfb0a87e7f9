//go:build system && linux

package system_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
	"dogear/server/internal/speech/speechtest"
	"dogear/server/internal/systemtest"
)

const (
	megabyte = 1 << 20
	// memoryCapMegabytes is each process's RLIMIT_DATA. An allocation beyond it ends the process.
	memoryCapMegabytes = 2048
	// maxStreamingMegabytes is how much the API's resident set may grow for bodies that it streams or refuses.
	maxStreamingMegabytes = 100
)

// TestLimits passes each limit with the API and the worker under a memory cap. It logs how long each refusal took.
func TestLimits(t *testing.T) {
	capped := systemtest.CommandOptions{
		ProcessCount: 1,
		Wrapper:      []string{"prlimit", fmt.Sprint("--data=", memoryCapMegabytes*megabyte)},
		Environment:  []string{"GOMEMLIMIT=1GiB"},
	}
	stack := systemtest.Start(t, systemtest.Options{API: capped, Worker: capped})
	// The cases that measure growth come first, because memory that the API has freed would hide it.
	for _, testCase := range []struct {
		name  string
		check func(f fixture)
	}{
		{"PDF size", fixture.checkPDFSizeLimit},
		{"largest PDF", fixture.checkLargestPDF},
		{"photo size", fixture.checkPhotoSizeLimit},
		{"photo pixels", fixture.checkPixelLimit},
		{"animated photo", fixture.checkAnimatedPhoto},
		{"JSON body", fixture.checkJSONBodyLimit},
		{"recording", fixture.checkRecordingLimits},
		{"photos in an import", fixture.checkPhotoCountLimit},
		{"PDF pages in an import", fixture.checkPDFPageCountLimit},
		{"text", fixture.checkTextLimits},
		{"email codes", fixture.checkEmailCodeLimits},
		{"study engine calls", fixture.checkStudyEngineLimit},
		{"pages in a day", fixture.checkDailyPageLimit},
		{"many large photos at once", fixture.checkConcurrentPhotos},
		{"largest photos", fixture.checkLargestPhotos},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t, stack)
			defer f.deleteAccount()
			processes := slices.Concat(stack.APIs, stack.Workers)
			for _, process := range processes {
				process.ResetPeakMemory(t)
			}
			testCase.check(f)
			for _, process := range processes {
				t.Logf("process=%s peaked at %d MB", process.Name, process.ReadPeakMegabytes(t))
				assert.Less(t, process.ReadPeakMegabytes(t), memoryCapMegabytes)
			}
		})
	}
}

// refusal is the expected response to a request that is past a limit.
type refusal struct {
	code api.ErrorCode
	// limitText is the part of the message that names the limit.
	limitText string
}

func (f fixture) requireRefusal(description string, expected refusal, send func() *apitest.Response) {
	f.t.Helper()
	startTime := time.Now()
	response := send()
	f.t.Logf("%s: refused in %d ms", description, time.Since(startTime).Milliseconds())
	f.requireMessage(response, expected)
}

// requireRateLimit repeats send until it is refused, since a limit refills meanwhile. It returns the number accepted.
func (f fixture) requireRateLimit(description string, expected refusal, send func() *apitest.Response) int {
	f.t.Helper()
	const maxRequestCount = 1000
	for acceptedCount := range maxRequestCount {
		startTime := time.Now()
		if response := send(); response.Status >= http.StatusBadRequest {
			f.t.Logf("%s: refused in %d ms", description, time.Since(startTime).Milliseconds())
			f.requireMessage(response, expected)
			assert.NotEmpty(f.t, response.Header.Get("Retry-After"))
			return acceptedCount
		}
	}
	require.FailNow(f.t, "no refusal", "description=%q maxRequestCount=%d", description, maxRequestCount)
	return 0
}

func (f fixture) requireMessage(response *apitest.Response, expected refusal) {
	f.t.Helper()
	response.RequireError(expected.code)
	var body api.Error
	require.NoError(f.t, json.Unmarshal(response.Body, &body))
	assert.Contains(f.t, body.Message, expected.limitText)
}

// requireBodyRefusal posts a body with and then without Content-Length, and checks that the API holds neither in memory.
func (f fixture) requireBodyRefusal(description, path string, expected refusal, buildBody func() apitest.RawBody) {
	f.t.Helper()
	f.assertAPIGrowth(maxStreamingMegabytes, func() {
		declared, chunked := buildBody(), buildBody()
		// net/http cannot tell the length of a MultiReader.
		chunked.Content = io.MultiReader(chunked.Content)
		f.requireRefusal(description+" with Content-Length", expected, func() *apitest.Response { return f.Post(path, declared) })
		f.requireRefusal(description+", chunked", expected, func() *apitest.Response { return f.Post(path, chunked) })
	})
}

func (f fixture) assertAPIGrowth(maxMegabytes int, sendRequests func()) {
	f.t.Helper()
	process := f.stack.APIs[0]
	startMegabytes := process.ReadPeakMegabytes(f.t)
	sendRequests()
	growthMegabytes := process.ReadPeakMegabytes(f.t) - startMegabytes
	f.t.Logf("the API grew by %d MB", growthMegabytes)
	assert.Less(f.t, growthMegabytes, maxMegabytes)
}

func (f fixture) checkJSONBodyLimit() {
	body := fmt.Sprintf(`{"attemptId": %q%s}`, uuid.New(), strings.Repeat(" ", 201*megabyte))
	f.requireBodyRefusal("201 MB of JSON", "/grade", refusal{api.ErrorCodeRequestTooLarge, "1 MB"}, func() apitest.RawBody {
		return apitest.RawBody{ContentType: "application/json", Content: strings.NewReader(body)}
	})
}

func (f fixture) checkRecordingLimits() {
	f.requireBodyRefusal("an 11 MB recording", "/transcribe", refusal{api.ErrorCodeRecordingTooLong, "10 MB"}, func() apitest.RawBody {
		return apitest.BuildRecordingForm(f.t, f.chapter.ID, make([]byte, 11*megabyte))
	})
	// Silence compresses to almost nothing, so only the worker's decoder finds the length.
	for _, duration := range []time.Duration{190 * time.Second, time.Hour} {
		recording := speechtest.Generate(f.t, fmt.Sprintf("anullsrc=sample_rate=8000:channel_layout=mono:duration=%.0f", duration.Seconds()))
		startTime := time.Now()
		transcription := f.transcribe(recording)
		f.t.Logf("a recording of %s: refused in %d ms", duration, time.Since(startTime).Milliseconds())
		assert.Equal(f.t, api.ErrorCodeRecordingTooLong, model.GetOrZero(transcription.ErrorCode))
	}
}

func (f fixture) checkTextLimits() {
	// The limits count characters, and this one has two bytes.
	repeatCharacter := func(count int) string { return strings.Repeat("é", count) }
	page := f.CreatePage(f.chapter.ID, repeatCharacter(50_000), false)
	f.requireRefusal("page text", refusal{api.ErrorCodePageTextTooLong, "maxTextLength=50000"}, func() *apitest.Response {
		return f.SendPageText(page, repeatCharacter(50_001), false)
	})

	tooLong := refusal{api.ErrorCodeInvalidRequest, "maximum string length is 10000"}
	f.requireRefusal("a question", tooLong, func() *apitest.Response { return f.Post("/tutor/turn", f.buildTutorTurn(repeatCharacter(10_001))) })
	item := f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapter.ID))
	f.CreateAttempt(item.ID, repeatCharacter(10_000))
	f.requireRefusal("an answer", tooLong, func() *apitest.Response {
		return f.Post("/attempts", apitest.BuildAttempt(item.ID, repeatCharacter(10_001)))
	})
}

func (f fixture) checkEmailCodeLimits() {
	email := apitest.NewEmail()
	acceptedCount := f.requireRateLimit("codes to one address", refusal{api.ErrorCodeEmailCodeLimitReached, "limit=5 per 1h"}, func() *apitest.Response {
		return f.stack.NewClient(f.t).Post("/auth/email/request", apitest.JSON{"email": email})
	})
	assert.Equal(f.t, 5, acceptedCount)

	client := f.stack.NewClient(f.t)
	acceptedCount = f.requireRateLimit("codes from one client", refusal{api.ErrorCodeEmailCodeLimitReached, "limit=30 per 1h"}, func() *apitest.Response {
		return client.Post("/auth/email/request", apitest.JSON{"email": apitest.NewEmail()})
	})
	assert.Equal(f.t, 30, acceptedCount)
}

func (f fixture) checkStudyEngineLimit() {
	f.CreatePage(f.chapter.ID, osmosisText, true)
	item := f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapter.ID))
	expected := refusal{api.ErrorCodeRateLimited, "limit=120 per 1m"}

	acceptedCount := f.requireRateLimit("tutor turns", expected, func() *apitest.Response {
		return f.Post("/tutor/turn", f.buildTutorTurn("What is osmosis?"))
	})
	// Drafting the approved page's items is one call.
	assert.GreaterOrEqual(f.t, acceptedCount, 119)
	f.requireRateLimit("gradings", expected, func() *apitest.Response {
		return f.Post("/grade", api.GradeRequest{AttemptID: f.CreateAttempt(item.ID, "The membrane.").ID})
	})
	f.requireRateLimit("drafts", expected, func() *apitest.Response {
		return f.Put("/memory-aid-drafts/"+uuid.NewString(), apitest.BuildAidDraftRequest(f.chapter.ID))
	})
}
