package httpserver_test

import (
	"encoding/json"
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
)

// listBodyFields returns the top-level fields of an operation's JSON body, optional ones included.
func listBodyFields(specification *openapi3.T, operation string) []string {
	method, path, _ := strings.Cut(operation, " ")
	body := specification.Paths.Value(path).GetOperation(method).RequestBody
	if body == nil || body.Value.Content.Get("application/json") == nil {
		return nil
	}
	schema := body.Value.Content.Get("application/json").Schema
	var fields []string
	for _, part := range append(openapi3.SchemaRefs{schema}, schema.Value.AllOf...) {
		fields = slices.AppendSeq(fields, maps.Keys(part.Value.Properties))
	}
	return fields
}

func replaceField(t *testing.T, input request, field string, value json.RawMessage) request {
	t.Helper()
	encoded, err := json.Marshal(input.body)
	require.NoError(t, err)
	var body apitest.JSON
	require.NoError(t, json.Unmarshal(encoded, &body))
	body[field] = value
	return request{input.pathValue, body}
}

// FuzzBodyField puts one JSON value in each field of each valid request, in turn.
func FuzzBodyField(f *testing.F) {
	server := apitest.Start(f, func(options *application.APIOptions) { options.RequestLogger = slog.New(slog.DiscardHandler) })
	specification, err := api.GetSpec()
	require.NoError(f, err)
	casesByOperation := map[string]ownershipCase{}
	for _, testCase := range ownershipCases {
		casesByOperation[testCase.operation] = testCase
	}
	for _, seed := range []string{`"a\u0000\ud800"`, `["\u0000"]`, `4294967296`, `"9999-12-31T23:59:59-12:00"`, `null`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, value []byte) {
		if !json.Valid(value) {
			t.Skip()
		}
		user := createFixture(t, server)

		for operation, testCase := range casesByOperation {
			for _, field := range listBodyFields(specification, operation) {
				response := sendOperation(user.client, operation, replaceField(t, testCase.buildRequest(user, user), field, value))
				assert.Less(t, response.Status, http.StatusInternalServerError, "operation=%s field=%s", operation, field)
			}
		}

		user.client.Get("/changes?cursor=0").RequireStatus(http.StatusOK)
	})
}
