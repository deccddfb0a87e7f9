package httpserver_test

import (
	"cmp"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// request fills in an operation. pathValue replaces its path parameter, if it has one.
type request struct {
	pathValue any
	body      any
}

// ownershipCase is one position in which an operation takes the id of a record.
type ownershipCase struct {
	operation string
	field     string
	// buildRequest takes field from target, and every other existing id from sender.
	buildRequest func(target, sender fixture) request
	// refusal is the expected code when that is not not_found.
	refusal api.ErrorCode
}

// listOperations returns every served operation of the OpenAPI file, such as "PUT /books/{id}".
func listOperations(t *testing.T) []string {
	t.Helper()
	specification, err := api.GetSpec()
	require.NoError(t, err)
	var operations []string
	for path, pathItem := range specification.Paths.Map() {
		for method := range pathItem.Operations() {
			operations = append(operations, method+" "+path)
		}
	}
	slices.Sort(operations)
	return operations
}

func sendOperation(client *apitest.Client, operation string, input request) *apitest.Response {
	method, pathPattern, _ := strings.Cut(operation, " ")
	return client.Send(method, pathParameterPattern.ReplaceAllLiteralString(pathPattern, fmt.Sprint(input.pathValue)), input.body)
}

func TestEveryOperation_RequiresTokenUnlessListedAsPublic(t *testing.T) {
	server := apitest.Start(t)
	for _, operation := range listOperations(t) {
		t.Run(operation, func(t *testing.T) {
			response := sendOperation(server.NewClient(t), operation, request{pathValue: uuid.New()})

			if slices.Contains(publicOperations, operation) {
				assert.NotEqual(t, http.StatusUnauthorized, response.Status)
			} else {
				response.RequireError(api.ErrorCodeUnauthorized)
			}
		})
	}
}

func TestEveryOperation_HasOwnershipCaseOrTakesNoRecordID(t *testing.T) {
	coveredOperations := slices.Concat(publicOperations, operationsWithoutRecordID)
	for _, testCase := range ownershipCases {
		coveredOperations = append(coveredOperations, testCase.operation)
	}

	for _, operation := range listOperations(t) {
		assert.True(t, slices.Contains(coveredOperations, operation), "add %q to ownership_cases_test.go", operation)
	}
}

func TestEveryOperation_RefusesRecordOfAnotherUser(t *testing.T) {
	server := apitest.Start(t)
	for _, testCase := range ownershipCases {
		t.Run(testCase.operation+" "+testCase.field, func(t *testing.T) {
			owner, otherUser := createFixture(t, server), createFixture(t, server)
			ownerChanges, otherUserChanges := owner.client.ListChanges(0), otherUser.client.ListChanges(0)

			response := sendOperation(otherUser.client, testCase.operation, testCase.buildRequest(owner, otherUser))

			response.RequireError(cmp.Or(testCase.refusal, api.ErrorCodeNotFound))
			assert.Equal(t, ownerChanges, owner.client.ListChanges(0))
			assert.Equal(t, otherUserChanges, otherUser.client.ListChanges(0))

			// The owner's success shows that ownership, and no flaw in the request, caused the refusal.
			ownerResponse := sendOperation(owner.client, testCase.operation, testCase.buildRequest(owner, owner))
			assert.Less(t, ownerResponse.Status, http.StatusMultipleChoices, "body=%s", ownerResponse.Body)
		})
	}
}
