package onnxmodel

import (
	"errors"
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
	classes := selectClasses(g.constants[biasName].values)
	for _, name := range []string{weightsName, biasName} {
		g.constants[name] = g.constants[name].selectColumns(classes)
	}
	// Without a declared type, ONNX Runtime infers the output's new shape.
	output := newMessageField(graphOutputField, newStringField(valueNameField, g.nodes[len(g.nodes)-1].outputs[0]))
	g.otherGraphFields = append(g.otherGraphFields.omitFields(graphOutputField), output)
	return nil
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
