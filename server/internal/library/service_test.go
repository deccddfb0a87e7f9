package library_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
)

func formatBookPath(id uuid.UUID) string    { return "/books/" + id.String() }
func formatChapterPath(id uuid.UUID) string { return "/chapters/" + id.String() }

func TestCreateBook_NormalizesText(t *testing.T) {
	client := apitest.Start(t).SignIn(t)

	response := client.Put(formatBookPath(uuid.New()), apitest.JSON{"title": "  Cafe\u0301\x00 \n culture ", "author": " ", "isbn": " "})

	book := apitest.Decode[api.Book](response)
	assert.Equal(t, "Café culture", book.Title)
	assert.Nil(t, book.Author)
	assert.Nil(t, book.Isbn)
}

func TestCreateBook_CountsTitleLengthInCharacters(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	title := strings.Repeat("細", 200)

	book := apitest.Decode[api.Book](client.Put(formatBookPath(uuid.New()), api.NewBook{Title: title}))

	assert.Equal(t, title, book.Title)
}

func TestCreateBook_RejectsInvalidTitle(t *testing.T) {
	server := apitest.Start(t)
	for name, title := range map[string]string{"empty": "", "blank": " \t", "too long": strings.Repeat("a", 201)} {
		t.Run(name, func(t *testing.T) {
			server.SignIn(t).Put(formatBookPath(uuid.New()), api.NewBook{Title: title}).RequireError(api.ErrorCodeInvalidRequest)
		})
	}
}

func TestCreateBook_SentAgainKeepsLaterRename(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	book := client.CreateBook()
	renamed := apitest.Decode[api.Book](client.Patch(formatBookPath(book.ID), apitest.JSON{"title": "Zoology"}))

	resent := apitest.Decode[api.Book](client.Put(formatBookPath(book.ID), api.NewBook{Title: book.Title}))

	assert.Equal(t, renamed, resent)
}

func TestUpdateBook_ChangesOnlyGivenFields(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	path := formatBookPath(uuid.New())
	client.Put(path, apitest.JSON{"title": "Biology", "author": "Faculty of Science"}).RequireStatus(http.StatusOK)

	book := apitest.Decode[api.Book](client.Patch(path, apitest.JSON{"title": "Zoology"}))

	assert.Equal(t, "Zoology", book.Title)
	assert.Equal(t, new("Faculty of Science"), book.Author)
}

func TestUpdateBook_ClearsAuthor(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	path := formatBookPath(uuid.New())
	client.Put(path, apitest.JSON{"title": "Biology", "author": "Faculty of Science"}).RequireStatus(http.StatusOK)

	client.Patch(path, apitest.JSON{"author": ""}).RequireStatus(http.StatusOK)

	assert.Nil(t, (*client.ListChanges(0).Books)[0].Author)
}

func TestUpdateBook_RetryKeepsLaterWriteOfAnotherDevice(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t).WithHeader("Idempotency-Key", uuid.NewString())
	tablet := server.SignInAs(t, phone.User.Email)
	path := formatBookPath(phone.CreateBook().ID)
	phone.Patch(path, apitest.JSON{"title": "From the phone"}).RequireStatus(http.StatusOK)
	expected := apitest.Decode[api.Book](tablet.Patch(path, apitest.JSON{"title": "From the tablet"}))

	retried := apitest.Decode[api.Book](phone.Patch(path, apitest.JSON{"title": "From the phone"}))

	assert.Equal(t, expected, retried)
}

func TestDeleteBook_SucceedsWhenSentAgain(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	path := formatBookPath(client.CreateBook().ID)
	client.Delete(path).RequireStatus(http.StatusNoContent)

	client.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestDeleteBook_RefusesEveryLaterWriteOfStaleDevice(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	book := client.CreateBook()
	chapter := client.CreateChapter(book.ID)

	client.Delete(formatBookPath(book.ID)).RequireStatus(http.StatusNoContent)

	client.Put(formatBookPath(book.ID), api.NewBook{Title: "Biology"}).RequireError(api.ErrorCodeRecordDeleted)
	client.Patch(formatBookPath(book.ID), apitest.JSON{"title": "Zoology"}).RequireError(api.ErrorCodeRecordDeleted)
	client.Put(formatChapterPath(uuid.New()), api.NewChapter{BookID: book.ID, Title: "Genes"}).RequireError(api.ErrorCodeRecordDeleted)
	client.Patch(formatChapterPath(chapter.ID), apitest.JSON{"title": "Genes"}).RequireError(api.ErrorCodeRecordDeleted)
}

func TestCreateChapter_RejectsUnknownBook(t *testing.T) {
	client := apitest.Start(t).SignIn(t)

	response := client.Put(formatChapterPath(uuid.New()), api.NewChapter{BookID: uuid.New(), Title: "Cells"})

	response.RequireError(api.ErrorCodeNotFound)
}

func TestUpdateChapter_StoresOrderZero(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	path := formatChapterPath(uuid.New())
	client.Put(path, api.NewChapter{BookID: client.CreateBook().ID, Title: "Cells", Order: 3}).RequireStatus(http.StatusOK)

	client.Patch(path, apitest.JSON{"order": 0}).RequireStatus(http.StatusOK)

	stored := (*client.ListChanges(0).Chapters)[0]
	assert.Equal(t, 0, stored.Order)
	assert.Equal(t, "Cells", stored.Title)
}

func TestUpdateChapter_RejectsBlankTitle(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	chapter := client.CreateChapter(client.CreateBook().ID)

	client.Patch(formatChapterPath(chapter.ID), apitest.JSON{"title": " "}).RequireError(api.ErrorCodeInvalidRequest)
}

func TestDeleteChapter_KeepsOtherChapters(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	book := client.CreateBook()
	deleted, kept := client.CreateChapter(book.ID), client.CreateChapter(book.ID)

	client.Delete(formatChapterPath(deleted.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &[]api.Chapter{kept}, client.ListChanges(0).Chapters)
}

func TestCreateWordCorrection_KeepsCreationTimeOfDevice(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	createdAt := time.Date(2026, time.March, 1, 9, 30, 0, 0, time.UTC)
	body := api.NewWordCorrection{BookID: client.CreateBook().ID, Reading: "ce11", Correction: "cell", CreatedAt: createdAt}

	client.Put("/word-corrections/"+uuid.NewString(), body).RequireStatus(http.StatusOK)

	assert.Equal(t, createdAt, (*client.ListChanges(0).WordCorrections)[0].CreatedAt)
}

func TestDelete_ReportsPageThatWasMovedIntoTheParent(t *testing.T) {
	for name, formatParentPath := range map[string]func(api.Chapter) string{
		"chapter": func(chapter api.Chapter) string { return formatChapterPath(chapter.ID) },
		"book":    func(chapter api.Chapter) string { return formatBookPath(chapter.BookID) },
	} {
		t.Run(name, func(t *testing.T) {
			client := apitest.Start(t).SignIn(t)
			page := client.UploadPhoto(client.CreateChapter(client.CreateBook().ID).ID)
			target := client.CreateChapter(client.CreateBook().ID)
			client.Patch("/pages/"+page.ID.String(), apitest.JSON{"chapterId": target.ID}).RequireStatus(http.StatusOK)

			client.Delete(formatParentPath(target)).RequireStatus(http.StatusNoContent)

			assert.Contains(t, *client.ListChanges(page.ChangeSequence).Deletions, api.Deletion{ID: page.ID, RecordType: api.RecordTypePages})
		})
	}
}
