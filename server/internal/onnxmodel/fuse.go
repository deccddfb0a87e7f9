package onnxmodel

import "slices"

// PP-OCRv4 follows each convolution of its backbone with up to eight element-wise nodes: an affine
// map, a hard swish and another affine map. Each is a pass over memory, and makes ONNX Runtime
// convert the activations out of its blocked channel layout and back. The rewrites in this file
// compute the same function with convolutions and one multiplication, which keep that layout.
// They match the node order of Paddle's exporter.

// The inputs of a Conv node.
const (
	dataInputIndex = iota
	weightsInputIndex
	biasInputIndex
)

// hardSwishSlope is the slope of the hard sigmoid within a hard swish.
const hardSwishSlope = 1.0 / 6

var (
	affineOperators = []string{"Mul", "Add"}
	// hardSwishOperators compute x * clip(x + 3, 0, 6) / 6.
	hardSwishOperators = []string{"Add", "Clip", "Mul", "Div"}
)

// affineMap is the function scale * x + offset.
type affineMap struct{ scale, offset float32 }

func (g *graph) fuseElementwiseNodes() {
	for index := 0; index < len(g.nodes); index++ {
		if convolution := g.nodes[index]; isBiasedConvolution(convolution) && g.foldOutputAffine(index) {
			g.fuseActivation(index+1, len(g.constants[convolution.inputs[biasInputIndex]].values))
		}
	}
}

// foldOutputAffine moves an affine map that follows the convolution at index into its weights.
func (g *graph) foldOutputAffine(index int) (isFolded bool) {
	affine, isAffine := g.matchAffine(index + 1)
	if !isAffine {
		return false
	}
	convolution := g.nodes[index]
	affineMap{scale: affine.scale}.transformValues(g.constants[convolution.inputs[weightsInputIndex]].values)
	affine.transformValues(g.constants[convolution.inputs[biasInputIndex]].values)
	convolution.outputs = g.nodes[index+len(affineOperators)].outputs
	g.nodes = slices.Delete(g.nodes, index+1, index+1+len(affineOperators))
	return true
}

// fuseActivation replaces a hard swish at index and the affine map after it.
func (g *graph) fuseActivation(index, channelCount int) {
	affine, isAffine := g.matchAffine(index + len(hardSwishOperators))
	if !isAffine || !g.hasOperators(index, hardSwishOperators) {
		return
	}
	endIndex := index + len(hardSwishOperators) + len(affineOperators)
	input, output := g.nodes[index].inputs[0], g.nodes[endIndex-1].outputs[0]
	identity, gate, product := input+".identity", input+".gate", input+".product"
	replacement := []*node{
		// HardSigmoid keeps the blocked layout only as the fused activation of a convolution.
		g.createAffineConvolution(input, identity, affineMap{scale: 1}, channelCount),
		newNode("HardSigmoid", []string{identity}, gate, newFloatAttribute("alpha", hardSwishSlope)),
		newNode("Mul", []string{input, gate}, product),
	}
	if consumers := g.findConsumers(output); len(consumers) == 1 && g.isPointwiseConvolution(consumers[0]) {
		g.foldInputAffine(consumers[0], affine)
		consumers[0].inputs[dataInputIndex] = product
	} else {
		// A larger kernel pads with zeros after the offset, so it cannot absorb the map.
		replacement = append(replacement, g.createAffineConvolution(product, output, affine, channelCount))
	}
	g.nodes = slices.Replace(g.nodes, index, endIndex, replacement...)
}

// foldInputAffine makes a pointwise convolution apply affine to its input.
func (g *graph) foldInputAffine(convolution *node, affine affineMap) {
	weights, biases := g.constants[convolution.inputs[weightsInputIndex]].values, g.constants[convolution.inputs[biasInputIndex]].values
	inputChannelCount := len(weights) / len(biases)
	for index, weight := range weights {
		biases[index/inputChannelCount] += affine.offset * weight
		weights[index] *= affine.scale
	}
}

// createAffineConvolution returns a depthwise 1x1 convolution that computes affine.
func (g *graph) createAffineConvolution(input, output string, affine affineMap, channelCount int) *node {
	weightsName, biasName := output+".weights", output+".bias"
	g.constants[weightsName] = tensor{shape: []int{channelCount, 1, 1, 1}, values: slices.Repeat([]float32{affine.scale}, channelCount)}
	g.constants[biasName] = tensor{shape: []int{channelCount}, values: slices.Repeat([]float32{affine.offset}, channelCount)}
	return newNode("Conv", []string{input, weightsName, biasName}, output, newIntegerAttribute("group", channelCount))
}

// matchAffine recognises Mul(scale, x) at index, then Add(product, offset), with scalar constants.
func (g *graph) matchAffine(index int) (affine affineMap, isAffine bool) {
	if !g.hasOperators(index, affineOperators) {
		return affineMap{}, false
	}
	scale, offset := g.constants[g.nodes[index].inputs[0]].values, g.constants[g.nodes[index+1].inputs[1]].values
	if len(scale) != 1 || len(offset) != 1 {
		return affineMap{}, false
	}
	return affineMap{scale: scale[0], offset: offset[0]}, true
}

// hasOperators reports whether the nodes from index have operators, and each reads the one before it.
func (g *graph) hasOperators(index int, operators []string) bool {
	if index+len(operators) > len(g.nodes) {
		return false
	}
	for offset, operator := range operators {
		previous, current := g.nodes[index+offset-1], g.nodes[index+offset]
		if current.operator != operator || !slices.Contains(current.inputs, previous.outputs[0]) {
			return false
		}
	}
	return true
}

func (g *graph) isPointwiseConvolution(candidate *node) bool {
	if !isBiasedConvolution(candidate) {
		return false
	}
	// The shape is output channels, input channels, kernel height and kernel width.
	shape := g.constants[candidate.inputs[weightsInputIndex]].shape
	return len(shape) == 4 && shape[2] == 1 && shape[3] == 1
}

func isBiasedConvolution(candidate *node) bool {
	return candidate.operator == "Conv" && len(candidate.inputs) > biasInputIndex
}

func (a affineMap) transformValues(values []float32) {
	for index, value := range values {
		values[index] = a.scale*value + a.offset
	}
}
