package httpserver

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/auth"
)

// operation is what the OpenAPI file says about one method and path.
type operation struct {
	route     *routers.Route
	isPublic  bool
	isUpload  bool
	bodyLimit bodyLimit
}

var openAPIPathToGin = strings.NewReplacer("{", ":", "}", "")

// loadOperations returns the operations by method and Gin path, such as "PUT /books/:id".
func loadOperations() (map[string]operation, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+openAPIPathToGin.Replace(path)] = operation{
				route:     &routers.Route{Spec: specification, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:  definition.Security != nil && len(*definition.Security) == 0,
				isUpload:  definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
				bodyLimit: getBodyLimit(method + " " + path),
			}
		}
	}
	return operations, nil
}

// guardOperation authenticates a request before any of its body is read, then limits and validates it.
func guardOperation(operations map[string]operation, authenticator Authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := operations[c.Request.Method+" "+c.FullPath()].admitRequest(c, authenticator); err != nil {
			writeError(c, err)
		}
	}
}

func (o operation) admitRequest(c *gin.Context, authenticator Authenticator) error {
	if !o.isPublic {
		if err := authenticateRequest(c, authenticator); err != nil {
			return err
		}
	}
	if err := o.limitBody(c); err != nil {
		return err
	}
	// The validator holds the whole body in memory, so an upload's handler streams and checks it.
	if o.isUpload {
		return nil
	}
	return o.validateRequest(c)
}

func authenticateRequest(c *gin.Context, authenticator Authenticator) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.New(api.ErrorCodeUnauthorized, "the Authorization header has no bearer token")
	}
	principal, err := authenticator.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(userIDLogKey, principal.UserID.String())
	c.Request = c.Request.WithContext(auth.WithPrincipal(c.Request.Context(), principal))
	return nil
}

func (o operation) limitBody(c *gin.Context) error {
	if c.Request.ContentLength == 0 {
		return nil
	}
	if c.Request.ContentLength > o.bodyLimit.maxByteCount {
		return o.bodyLimit.buildError()
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, o.bodyLimit.maxByteCount)
	// net/http clears the deadline at the end of the body, so it does not bound the response.
	return http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(o.bodyLimit.readTimeout))
}

func (o operation) validateRequest(c *gin.Context) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      o.route,
		Options:    &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true},
	})
	if err == nil {
		return nil
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return o.bodyLimit.buildError()
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "%s", describeValidationError(err))
}

// describeValidationError names the field and the rule. The error's own text also quotes the value.
func describeValidationError(err error) string {
	location := "body"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		location = "parameter " + requestError.Parameter.Name
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return strings.Join(append([]string{location}, schemaError.JSONPointer()...), ".") + ": " + schemaError.Reason
	}
	return location + " is missing or malformed"
}
