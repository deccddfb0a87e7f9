package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

// JSON is a request body.
type JSON = map[string]any

// RawBody is a request body that is sent as it is, such as a multipart form.
type RawBody struct {
	ContentType string
	Content     io.Reader
}

// Client sends requests as one device. A transport failure, or a response that differs from the
// OpenAPI file, fails the test.
type Client struct {
	Token string
	User  api.User

	t       testing.TB
	baseURL string
	header  http.Header
}

// NewClient returns a client of the API at baseURL that is not signed in.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{t: t, baseURL: baseURL}
}

// WithBaseURL returns a copy of the client that sends its requests to another API process.
func (c *Client) WithBaseURL(baseURL string) *Client {
	clone := *c
	clone.baseURL = baseURL
	return &clone
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = http.Header{}
	maps.Copy(clone.header, c.header)
	clone.header.Set(name, value)
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send encodes body as JSON unless it is nil or a RawBody. The request has a new Idempotency-Key
// unless WithHeader set one.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	encoded := c.encodeBody(body)
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, encoded.Content)
	require.NoError(c.t, err)
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if encoded.ContentType != "" {
		request.Header.Set("Content-Type", encoded.ContentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.t}
	response.requireConformance(request)
	return response
}

func (c *Client) encodeBody(body any) RawBody {
	c.t.Helper()
	switch body := body.(type) {
	case nil:
		return RawBody{}
	case RawBody:
		return body
	default:
		content, err := json.Marshal(body)
		require.NoError(c.t, err)
		return RawBody{ContentType: "application/json", Content: bytes.NewReader(content)}
	}
}
