package onnxmodel

import (
	"fmt"
	"slices"
)

var binaryOperators = []string{"Add", "Mul", "MatMul"}

// checkStructure verifies what the rewrites assume, so that a damaged file gives an error and not a panic.
func (g *graph) checkStructure() error {
	for name, constant := range g.constants {
		if !constant.isConsistent() {
			return fmt.Errorf("constant=%q has shape=%v but %d values", name, constant.shape, len(constant.values))
		}
	}
	for index, current := range g.nodes {
		if len(current.outputs) == 0 || slices.Contains(binaryOperators, current.operator) && len(current.inputs) != 2 {
			return fmt.Errorf("node index=%d operator=%q has %d inputs and %d outputs", index, current.operator, len(current.inputs), len(current.outputs))
		}
		if !isBiasedConvolution(current) {
			continue
		}
		shape, biases := g.constants[current.inputs[weightsInputIndex]].shape, g.constants[current.inputs[biasInputIndex]].values
		if len(shape) == 0 || shape[0] != len(biases) {
			return fmt.Errorf("convolution index=%d has weights of shape=%v but %d biases", index, shape, len(biases))
		}
	}
	return nil
}

// isConsistent reports whether the product of the shape is the number of values. It divides, which cannot overflow.
func (t tensor) isConsistent() bool {
	valueCount := len(t.values)
	for _, size := range t.shape {
		if size < 1 || valueCount == 0 || valueCount%size != 0 {
			return false
		}
		valueCount /= size
	}
	return valueCount == 1
}
