package onnxmodel

import (
	"errors"
	"fmt"
	"slices"
)

// classifierOperators end a classification model.
var classifierOperators = []string{"MatMul", "Add", "Softmax"}

// restrictClasses cuts the final linear layer down to the classes that selectClasses returns.
func (g *graph) restrictClasses(selectClasses func(biases []float32) []int) error {
	index := len(g.nodes) - len(classifierOperators)
	if index < 1 || !g.hasOperators(index, classifierOperators) {
		return errors.New("model does not end in a linear layer and a softmax")
	}
	weightsName, biasName := g.nodes[index].inputs[1], g.nodes[index+1].inputs[1]
	weights, biases := g.constants[weightsName], g.constants[biasName]
	if classCount := len(biases.values); !weights.hasColumnCount(classCount) || !biases.hasColumnCount(classCount) {
		return fmt.Errorf("linear layer has weights of shape=%v and biases of shape=%v", weights.shape, biases.shape)
	}
	classes := selectClasses(biases.values)
	g.constants[weightsName], g.constants[biasName] = weights.selectColumns(classes), biases.selectColumns(classes)
	// Without a declared type, ONNX Runtime infers the output's new shape.
	output := newMessageField(graphOutputField, newStringField(valueNameField, g.nodes[len(g.nodes)-1].outputs[0]))
	g.otherGraphFields = append(g.otherGraphFields.omitFields(graphOutputField), output)
	return nil
}

func (t tensor) hasColumnCount(columnCount int) bool {
	return len(t.shape) > 0 && t.shape[len(t.shape)-1] == columnCount
}

// selectColumns keeps the indexes in columns of the last dimension.
func (t tensor) selectColumns(columns []int) tensor {
	lastDimension := len(t.shape) - 1
	selected := tensor{shape: slices.Concat(t.shape[:lastDimension], []int{len(columns)})}
	for row := range slices.Chunk(t.values, t.shape[lastDimension]) {
		for _, column := range columns {
			selected.values = append(selected.values, row[column])
		}
	}
	return selected
}
