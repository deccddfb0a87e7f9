package onnxmodel

import (
	"fmt"
	"math"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
)

// message is a protobuf message without a schema, so fields that this package does not know
// survive a round trip.
type message []field

type field struct {
	number   protowire.Number
	wireType protowire.Type
	// value is in wire format, without the length prefix of a length-delimited field.
	value []byte
}

func parseMessage(encoded []byte) (message, error) {
	var fields message
	for len(encoded) > 0 {
		number, wireType, fieldLength := protowire.ConsumeField(encoded)
		if fieldLength < 0 {
			return nil, fmt.Errorf("parse protobuf field: %w", protowire.ParseError(fieldLength))
		}
		// A tag may be longer than its shortest encoding.
		_, _, tagLength := protowire.ConsumeTag(encoded)
		value := encoded[tagLength:fieldLength]
		if wireType == protowire.BytesType {
			value, _ = protowire.ConsumeBytes(value)
		}
		fields = append(fields, field{number: number, wireType: wireType, value: value})
		encoded = encoded[fieldLength:]
	}
	return fields, nil
}

// parseNested returns the message that the field numbers in path lead to. It is empty if a field is absent.
func (m message) parseNested(path ...protowire.Number) (message, error) {
	if len(path) == 0 {
		return m, nil
	}
	nested, err := parseMessage(m.getValue(path[0]))
	if err != nil {
		return nil, err
	}
	return nested.parseNested(path[1:]...)
}

func (m message) encode() []byte {
	var encoded []byte
	for _, current := range m {
		encoded = protowire.AppendTag(encoded, current.number, current.wireType)
		if current.wireType == protowire.BytesType {
			encoded = protowire.AppendVarint(encoded, uint64(len(current.value)))
		}
		encoded = append(encoded, current.value...)
	}
	return encoded
}

func (m message) getValues(number protowire.Number) [][]byte {
	var values [][]byte
	for _, current := range m {
		if current.number == number {
			values = append(values, current.value)
		}
	}
	return values
}

// getValue returns the value of a singular field, or nil if it is absent.
func (m message) getValue(number protowire.Number) []byte {
	if values := m.getValues(number); len(values) > 0 {
		return values[0]
	}
	return nil
}

func (m message) getStrings(number protowire.Number) []string {
	var texts []string
	for _, value := range m.getValues(number) {
		texts = append(texts, string(value))
	}
	return texts
}

// getIntegers reads a repeated varint field, packed or not.
func (m message) getIntegers(number protowire.Number) []int {
	var integers []int
	for remaining := slices.Concat(m.getValues(number)...); len(remaining) > 0; {
		integer, length := protowire.ConsumeVarint(remaining)
		if length < 0 {
			return nil
		}
		integers, remaining = append(integers, int(integer)), remaining[length:]
	}
	return integers
}

// omitFields returns a copy without the fields that have one of numbers.
func (m message) omitFields(numbers ...protowire.Number) message {
	return slices.DeleteFunc(slices.Clone(m), func(current field) bool { return slices.Contains(numbers, current.number) })
}

func newMessageField(number protowire.Number, fields ...field) field {
	return field{number: number, wireType: protowire.BytesType, value: message(fields).encode()}
}

func newStringField(number protowire.Number, text string) field {
	return field{number: number, wireType: protowire.BytesType, value: []byte(text)}
}

func newIntegerField(number protowire.Number, integer int) field {
	return field{number: number, wireType: protowire.VarintType, value: protowire.AppendVarint(nil, uint64(integer))}
}

func newFloatField(number protowire.Number, value float32) field {
	return field{number: number, wireType: protowire.Fixed32Type, value: protowire.AppendFixed32(nil, math.Float32bits(value))}
}
