package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

var getSpecificationRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// Response is a response that was read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode returns the JSON body of a response, and fails the test unless its status is 200.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body=%.500s", r.Body)
}

// RequireError fails the test unless the response is an error with the expected code.
func (r *Response) RequireError(expected api.ErrorCode) {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "expected code=%s, body=%.500s", expected, r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expected, body.Code, body.Message)
}

// requireConformance validates the response of a documented operation against the OpenAPI file.
func (r *Response) requireConformance(request *http.Request) {
	r.t.Helper()
	router, err := getSpecificationRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil || !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}
