package speech_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
	"dogear/server/internal/speech"
	"dogear/server/internal/speech/speechtest"
)

// The page lacks the recording's "not".
var pageTexts = []string{"Cells have a membrane. The phospholipid bilayer is 25 nanometres thick. Water (H₂O) crosses it. 細胞"}

var builtIn = speech.NewTranscriber(config.Speech{})

func TestTranscribe_RecognisesTermsAndKeepsDeviationFromPage(t *testing.T) {
	for name, isRecitation := range map[string]bool{"recitation": true, "answer": false} {
		t.Run(name, func(t *testing.T) {
			text, err := builtIn.Transcribe(t.Context(), speech.Request{Recording: speechtest.Recording, PageTexts: pageTexts, IsRecitation: isRecitation})

			require.NoError(t, err)
			assert.Equal(t, speechtest.SpokenText, text)
		})
	}
}

func TestTranscribe_GivesNoWordsWithoutSpeech(t *testing.T) {
	for _, sourceFilter := range []string{"anullsrc=duration=2", "anoisesrc=duration=2:color=pink:amplitude=0.1:seed=1"} {
		text, err := builtIn.Transcribe(t.Context(), speech.Request{Recording: speechtest.Generate(t, sourceFilter), PageTexts: pageTexts})

		require.NoError(t, err)
		assert.Empty(t, text, sourceFilter)
	}
}

func TestTranscribe_AcceptsThreeMinutesAndRefusesMore(t *testing.T) {
	_, err := builtIn.Transcribe(t.Context(), speech.Request{Recording: speechtest.Generate(t, "anullsrc=r=8000:cl=mono:duration=180")})
	require.NoError(t, err)

	_, err = builtIn.Transcribe(t.Context(), speech.Request{Recording: speechtest.Generate(t, "anullsrc=r=8000:cl=mono:duration=190")})
	assert.ErrorIs(t, err, speech.ErrRecordingTooLong)
}

func TestTranscribe_RefusesFileThatIsNotAudio(t *testing.T) {
	for _, recording := range [][]byte{nil, []byte("plain text"), speechtest.Recording[:2000]} {
		_, err := builtIn.Transcribe(t.Context(), speech.Request{Recording: recording})

		assert.ErrorIs(t, err, speech.ErrUnreadableRecording)
	}
}

func TestNewTranscriber_NamesMissingPrograms(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := speech.NewTranscriber(config.Speech{}).Transcribe(t.Context(), speech.Request{Recording: speechtest.Recording})

	require.ErrorIs(t, err, speech.ErrUnavailable)
	assert.Regexp(t, "(?s)ffmpeg.*pocketsphinx_batch", err.Error())
}

func transcribeAtEndpoint(t *testing.T, handler http.HandlerFunc) (string, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	transcriber := speech.NewTranscriber(config.Speech{EndpointURL: server.URL + "/inference", ModelDirectory: t.TempDir()})
	return transcriber.Transcribe(t.Context(), speech.Request{Recording: speechtest.Recording, PageTexts: pageTexts})
}

func TestTranscribe_SendsWAVAndTermsToEndpoint(t *testing.T) {
	text, err := transcribeAtEndpoint(t, func(writer http.ResponseWriter, request *http.Request) {
		file, _, err := request.FormFile("file")
		if !assert.NoError(t, err) {
			return
		}
		content, _ := io.ReadAll(file)
		assert.Equal(t, "WAVEfmt ", string(content[8:16]))
		assert.Equal(t, "bilayer, crosses, membrane, nanometres, phospholipid", request.FormValue("prompt"))
		_, _ = io.WriteString(writer, `{"text": " The bilayer.\n [BLANK_AUDIO]\n"}`)
	})

	require.NoError(t, err)
	assert.Equal(t, "The bilayer.", text)
}

func TestTranscribe_ReportsEndpointFailure(t *testing.T) {
	_, err := transcribeAtEndpoint(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "Invalid request", http.StatusBadRequest)
	})
	require.ErrorContains(t, err, "status=400")

	_, err = transcribeAtEndpoint(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"error": "failed to read WAV file"}`)
	})
	assert.ErrorContains(t, err, `no JSON field "text"`)
}

func TestTranscribe_DoesNotFollowRedirectOfEndpoint(t *testing.T) {
	target := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("unexpected request") }))
	defer target.Close()

	_, err := transcribeAtEndpoint(t, http.RedirectHandler(target.URL, http.StatusTemporaryRedirect).ServeHTTP)

	assert.ErrorContains(t, err, "status=307")
}
