package onnxmodel

import (
	"math"
	"slices"
)

// The detector ends in two transposed convolutions, each of which doubles the image's size. ONNX
// Runtime has no fast kernel for them. Their 2x2 windows do not overlap, so pointwise convolutions
// can compute each window as four groups of channels, and the pixels are put in order last.

const (
	upsamplingFactor = 2
	windowArea       = upsamplingFactor * upsamplingFactor
	// normalizationEpsilon is the default of BatchNormalization, which the model uses.
	normalizationEpsilon = 1e-5
)

var upsamplingOperators = []string{"ConvTranspose", "Add", "BatchNormalization", "Relu", "ConvTranspose", "Add", "Sigmoid"}

// replaceUpsampling rewrites the end of a model that has upsamplingOperators there.
func (g *graph) replaceUpsampling() {
	index := len(g.nodes) - len(upsamplingOperators)
	if index < 1 || !g.hasOperators(index, upsamplingOperators) {
		return
	}
	nodes := g.nodes[index:]
	getConstant := func(nodeIndex, inputIndex int) []float32 {
		return g.constants[nodes[nodeIndex].inputs[inputIndex]].values
	}
	// The weights' shapes are input channels, output channels, window height and window width.
	firstWeights, firstBiases, secondWeights, secondBias := getConstant(0, 1), getConstant(1, 1), getConstant(4, 1), getConstant(5, 1)
	gains, offsets, means, variances := getConstant(2, 1), getConstant(2, 2), getConstant(2, 3), getConstant(2, 4)
	channelCount := len(firstBiases)

	const blockSize = upsamplingFactor * upsamplingFactor
	hidden := newPointwiseLayer(windowArea*channelCount, channelCount)
	final := newPointwiseLayer(blockSize*blockSize, windowArea*channelCount)
	for position := range windowArea {
		for channel := range channelCount {
			hiddenChannel := position*channelCount + channel
			scale := gains[channel] / float32(math.Sqrt(float64(variances[channel])+normalizationEpsilon))
			hidden.biases.values[hiddenChannel] = (firstBiases[channel]-means[channel])*scale + offsets[channel]
			for inputChannel := range channelCount {
				hidden.setWeight(hiddenChannel, inputChannel, scale*firstWeights[(inputChannel*channelCount+channel)*windowArea+position])
			}
			for innerPosition := range windowArea {
				row := position/upsamplingFactor*upsamplingFactor + innerPosition/upsamplingFactor
				column := position%upsamplingFactor*upsamplingFactor + innerPosition%upsamplingFactor
				final.setWeight(row*blockSize+column, hiddenChannel, secondWeights[channel*windowArea+innerPosition])
				final.biases.values[row*blockSize+column] = secondBias[0]
			}
		}
	}
	input, output := nodes[0].inputs[dataInputIndex], nodes[len(nodes)-1].outputs[0]
	sums, activations, logits, probabilities := output+".sums", output+".activations", output+".logits", output+".probabilities"
	g.nodes = slices.Concat(g.nodes[:index], []*node{
		g.createConvolution(input, sums, hidden),
		newNode("Relu", []string{sums}, activations),
		g.createConvolution(activations, logits, final),
		newNode("Sigmoid", []string{logits}, probabilities),
		newNode("DepthToSpace", []string{probabilities}, output, newIntegerAttribute("blocksize", blockSize)),
	})
}

type pointwiseLayer struct{ weights, biases tensor }

func newPointwiseLayer(outputCount, inputCount int) pointwiseLayer {
	return pointwiseLayer{
		weights: tensor{shape: []int{outputCount, inputCount, 1, 1}, values: make([]float32, outputCount*inputCount)},
		biases:  tensor{shape: []int{outputCount}, values: make([]float32, outputCount)},
	}
}

func (l pointwiseLayer) setWeight(outputChannel, inputChannel int, weight float32) {
	l.weights.values[outputChannel*l.weights.shape[1]+inputChannel] = weight
}

func (g *graph) createConvolution(input, output string, layer pointwiseLayer) *node {
	weightsName, biasName := output+".weights", output+".bias"
	g.constants[weightsName], g.constants[biasName] = layer.weights, layer.biases
	return newNode("Conv", []string{input, weightsName, biasName}, output)
}
