package apitest

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

// BuildForm returns a multipart body in which fields precede the file.
func BuildForm(t testing.TB, fields JSON, file []byte) RawBody {
	t.Helper()
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, fmt.Sprint(value)))
	}
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return RawBody{ContentType: form.FormDataContentType(), Content: &content}
}

// BuildJPEG returns a black JPEG.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// BuildJPEGWithHeaderSize returns a small JPEG whose header claims width by height pixels.
func BuildJPEGWithHeaderSize(t testing.TB, width, height int) []byte {
	t.Helper()
	const sizeOffset = 5 // After the start-of-frame marker, its length and the precision.
	file := BuildJPEG(t, 60, 80)
	size := file[bytes.Index(file, []byte{0xFF, 0xC0})+sizeOffset:]
	binary.BigEndian.PutUint16(size, uint16(height))
	binary.BigEndian.PutUint16(size[2:], uint16(width))
	return file
}

// BuildPhotoForm returns the body of POST /pages. overrides replace the generated fields.
func BuildPhotoForm(t testing.TB, chapterID uuid.UUID, file []byte, overrides JSON) RawBody {
	t.Helper()
	fields := JSON{"id": uuid.New(), "chapterId": chapterID, "importId": uuid.New(), "sortOrder": 0}
	maps.Copy(fields, overrides)
	return BuildForm(t, fields, file)
}

// BuildPDFForm returns the body of POST /imports.
func BuildPDFForm(t testing.TB, importID, chapterID uuid.UUID, file []byte) RawBody {
	t.Helper()
	return BuildForm(t, JSON{"id": importID, "chapterId": chapterID, "fileName": "Biology.pdf"}, file)
}

// SendPhoto posts file as a page of the chapter. overrides replace the generated fields.
func (c *Client) SendPhoto(chapterID uuid.UUID, file []byte, overrides JSON) *Response {
	c.t.Helper()
	return c.Post("/pages", BuildPhotoForm(c.t, chapterID, file, overrides))
}

// UploadPhoto creates a page whose extraction is pending.
func (c *Client) UploadPhoto(chapterID uuid.UUID) api.Page {
	c.t.Helper()
	return Decode[api.Page](c.SendPhoto(chapterID, BuildJPEG(c.t, 60, 80), nil))
}

// SendPDF posts file as an import into the chapter.
func (c *Client) SendPDF(importID, chapterID uuid.UUID, file []byte) *Response {
	c.t.Helper()
	return c.Post("/imports", BuildPDFForm(c.t, importID, chapterID, file))
}

// UploadPDF stores a PDF and returns the path of its import.
func (c *Client) UploadPDF(chapterID uuid.UUID, file []byte) string {
	c.t.Helper()
	importID := uuid.New()
	c.SendPDF(importID, chapterID, file).RequireStatus(http.StatusNoContent)
	return "/imports/" + importID.String()
}

// SendPageText writes text on top of the revision that page holds.
func (c *Client) SendPageText(page api.Page, text string, isApproved bool) *Response {
	c.t.Helper()
	write := api.PageTextWrite{BaseRevision: page.Revision, Text: text, Approved: isApproved, FlaggedWords: []string{}}
	return c.Put("/pages/"+page.ID.String()+"/text", write)
}

// CreatePage stores a page with text that the learner typed in.
func (c *Client) CreatePage(chapterID uuid.UUID, text string, isApproved bool) api.Page {
	c.t.Helper()
	return Decode[api.Page](c.SendPageText(c.UploadPhoto(chapterID), text, isApproved))
}

// ListPages returns the user's pages by sort order.
func (c *Client) ListPages() []api.Page {
	c.t.Helper()
	var pages []api.Page
	for changes := (api.ChangeSet{HasMore: true}); changes.HasMore; {
		if changes = c.ListChanges(changes.Cursor); changes.Pages != nil {
			pages = append(pages, *changes.Pages...)
		}
	}
	slices.SortStableFunc(pages, func(first, second api.Page) int { return first.SortOrder - second.SortOrder })
	return pages
}

// GetPage returns the current state of a page.
func (c *Client) GetPage(id uuid.UUID) api.Page {
	c.t.Helper()
	pages := c.ListPages()
	index := slices.IndexFunc(pages, func(page api.Page) bool { return page.ID == id })
	require.GreaterOrEqual(c.t, index, 0, "page id=%s is not in the change feed", id)
	return pages[index]
}
