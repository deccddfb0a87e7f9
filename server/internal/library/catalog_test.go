package library_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
)

const (
	isbnWithCover    = "9780306406157"
	isbnWithoutCover = "9780000000019"
	uncataloguedISBN = "9780000000026"
	coverContent     = "cover image"
)

func signInWithCatalog(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.Start(t)
	cover := model.CatalogCover{ID: 7}
	for _, row := range []any{
		&cover,
		&model.CatalogAuthor{Key: "/authors/1", Name: "Faculty of Science"},
		&model.CatalogEntry{ISBN: isbnWithCover, Title: "Cell Biology", AuthorKey: "/authors/1", CoverID: cover.ID},
		&model.CatalogEntry{ISBN: isbnWithoutCover, Title: "Anatomy", CoverID: 8},
	} {
		require.NoError(t, server.Backends.DB.Query(t.Context()).Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error)
	}
	require.NoError(t, server.Backends.Objects.Put(t.Context(), cover.GetObjectKey(), "image/jpeg", strings.NewReader(coverContent)))
	return server.SignIn(t)
}

func lookUpBook(client *apitest.Client, isbn string) *apitest.Response {
	return client.Get("/books/lookup?isbn=" + url.QueryEscape(isbn))
}

func TestLookUpBook_FindsEntryByPrintedISBN10(t *testing.T) {
	entry := apitest.Decode[api.CatalogEntry](lookUpBook(signInWithCatalog(t), "ISBN 0-306-40615-2"))

	expected := api.CatalogEntry{Isbn: isbnWithCover, Title: "Cell Biology", Author: new("Faculty of Science"), CoverURL: new("/covers/" + isbnWithCover)}
	assert.Equal(t, expected, entry)
}

func TestLookUpBook_OmitsAuthorAndCoverThatWereNotImported(t *testing.T) {
	entry := apitest.Decode[api.CatalogEntry](lookUpBook(signInWithCatalog(t), isbnWithoutCover))

	assert.Equal(t, api.CatalogEntry{Isbn: isbnWithoutCover, Title: "Anatomy"}, entry)
}

func TestLookUpBook_DistinguishesFailures(t *testing.T) {
	client := signInWithCatalog(t)

	lookUpBook(client, uncataloguedISBN).RequireError(api.ErrorCodeNotFound)
	lookUpBook(client, "9780306406158").RequireError(api.ErrorCodeIsbnCheckDigitInvalid)
	lookUpBook(client, "12345").RequireError(api.ErrorCodeIsbnInvalid)
}

func TestCreateBook_TakesCoverFromCatalog(t *testing.T) {
	client := signInWithCatalog(t)
	book := apitest.Decode[api.Book](client.Put(formatBookPath(uuid.New()), api.NewBook{Title: "Biology", Isbn: new("978-0-306-40615-7")}))
	require.NotNil(t, book.CoverURL)

	response := client.Get(*book.CoverURL)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, coverContent, string(response.Body))
}

func TestCreateBook_KeepsUncataloguedISBN(t *testing.T) {
	response := signInWithCatalog(t).Put(formatBookPath(uuid.New()), api.NewBook{Title: "Biology", Isbn: new(uncataloguedISBN)})

	book := apitest.Decode[api.Book](response)
	assert.Equal(t, new(uncataloguedISBN), book.Isbn)
	assert.Nil(t, book.CoverURL)
}

func TestGetCover_ReportsMissingCover(t *testing.T) {
	signInWithCatalog(t).Get("/covers/" + isbnWithoutCover).RequireError(api.ErrorCodeNotFound)
}
