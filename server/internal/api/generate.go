// Package api holds the types and the strict Gin server generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
