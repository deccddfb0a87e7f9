package main

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dogear/server/dev/standin"
	"dogear/server/internal/account"
	"dogear/server/internal/application"
	"dogear/server/internal/googleauth"
	"dogear/server/internal/library"
)

// devRoutes serves the preview's side panel and the end-to-end tests.
type devRoutes struct {
	// accounts trusts the Google stand-in, whichever Google the API trusts.
	accounts *account.Service
	library  *library.Service
	google   *standin.Google
	mail     *standin.Mail
}

func registerDevRoutes(ctx context.Context, router gin.IRouter, backends *application.Backends, environment *environment) error {
	verifier, err := googleauth.NewVerifier(ctx, environment.google.Settings.ClientIDs, environment.google)
	if err != nil {
		return err
	}
	secret := environment.apiOptions.Settings.SessionSecret
	routes := devRoutes{
		accounts: account.NewService(account.Dependencies{DB: backends.DB, Google: verifier, Secret: secret, Now: time.Now}),
		library:  library.NewService(backends.DB, backends.Objects),
		google:   environment.google,
		mail:     environment.mail,
	}
	router.POST("/dev/login", serveJSON(routes.createSession))
	router.POST("/dev/google-id-token", serveJSON(routes.createGoogleIDToken))
	router.GET("/dev/catalog", serveJSON(routes.listSampleCatalog))
	router.GET("/dev/email-code", routes.getLastEmailCode)
	return nil
}

func serveJSON(handle func(c *gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		body, err := handle(c)
		if err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
			return
		}
		c.JSON(http.StatusOK, body)
	}
}

func (r devRoutes) createSession(c *gin.Context) (any, error) {
	idToken, err := r.signIDToken(c)
	if err != nil {
		return nil, err
	}
	return r.accounts.SignInWithGoogle(c, idToken, true)
}

func (r devRoutes) createGoogleIDToken(c *gin.Context) (any, error) {
	idToken, err := r.signIDToken(c)
	return gin.H{"idToken": idToken}, err
}

// signIDToken reads the optional body {email, name}. Without an email, the token is a new user's.
func (r devRoutes) signIDToken(c *gin.Context) (string, error) {
	var body struct{ Email, Name string }
	if err := c.ShouldBindJSON(&body); err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	email := cmp.Or(body.Email, "learner-"+uuid.NewString()[:8]+"@example.com")
	return r.google.SignIDToken(r.google.BuildClaims(email, cmp.Or(body.Name, "Test learner")))
}

func (r devRoutes) listSampleCatalog(c *gin.Context) (any, error) {
	entries := make([]any, len(sampleISBNs))
	for index, isbn := range sampleISBNs {
		entry, err := r.library.LookUpISBN(c, isbn)
		if err != nil {
			return nil, err
		}
		entries[index] = entry
	}
	return entries, nil
}

func (r devRoutes) getLastEmailCode(c *gin.Context) {
	if r.mail != nil {
		if message, isFound := r.mail.FindLastMessage(c.Query("email")); isFound {
			c.JSON(http.StatusOK, gin.H{"email": message.Recipient, "code": message.SignInCode})
			return
		}
	}
	c.JSON(http.StatusNotFound, gin.H{"message": "the SMTP stand-in has received no such message"})
}
