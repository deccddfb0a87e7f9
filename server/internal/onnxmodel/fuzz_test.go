package onnxmodel

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseMessage(f *testing.F) {
	f.Add(message{newStringField(1, "x"), newIntegerField(300, 7), newFloatField(2, 1.5), newMessageField(7, newStringField(4, "Conv"))}.encode())
	f.Fuzz(func(t *testing.T, encoded []byte) {
		fields, err := parseMessage(encoded)
		if err != nil {
			return
		}
		reparsed, err := parseMessage(fields.encode())
		require.NoError(t, err)
		require.Equal(t, fields, reparsed)
	})
}

// encodeFusableModel returns a model with each pattern that Open rewrites.
func encodeFusableModel() []byte {
	var nodes message
	addNode := func(operator, output string, inputs ...string) {
		nodes = append(nodes, (&node{operator: operator, inputs: inputs, outputs: []string{output}}).encodeField())
	}
	for _, name := range []string{"w", "b", "s"} {
		value := tensor{shape: []int{1, 1, 1, 1}, values: []float32{2}}.encodeField(name)
		value.number = attributeTensorField
		constant := node{operator: "Constant", outputs: []string{name}, otherFields: message{newMessageField(nodeAttributeField, value)}}
		nodes = append(nodes, constant.encodeField())
	}
	addNode("Conv", "1", "x", "w", "b")
	addNode("Mul", "2", "s", "1")
	addNode("Add", "3", "2", "s")
	addNode("Add", "4", "3", "s")
	addNode("Clip", "5", "4")
	addNode("Mul", "6", "3", "5")
	addNode("Div", "7", "6", "s")
	addNode("Mul", "8", "s", "7")
	addNode("Add", "9", "8", "s")
	addNode("Conv", "10", "9", "w", "b")
	addNode("MatMul", "11", "10", "w")
	addNode("Add", "12", "11", "b")
	addNode("Softmax", "y", "12")
	return message{newMessageField(modelGraphField, nodes...)}.encode()
}

// A damaged model file must give an error or a well-formed graph, and never a panic.
func FuzzRewriteGraph(f *testing.F) {
	f.Add(encodeFusableModel())
	f.Fuzz(func(t *testing.T, encodedModel []byte) {
		selectLastClass := func(biases []float32) []int { return []int{len(biases) - 1} }

		rewrittenModel, err := rewriteModel(encodedModel, Spec{InputName: "x", IsQuantized: true, SelectClasses: selectLastClass})

		if err == nil {
			_, err = parseGraph(rewrittenModel)
			require.NoError(t, err)
		}
	})
}
