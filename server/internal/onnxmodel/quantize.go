package onnxmodel

import (
	"math"
	"slices"
)

// Pointwise convolutions are two thirds of the recogniser's time, and take half as long as integer
// matrix products. Activations are quantised at run time, so no calibration data is needed.

const (
	// minQuantizedChannelCount excludes the layers that would spend more on changing the layout
	// of their activations than they would save.
	minQuantizedChannelCount = 128
	maxQuantizedWeight       = math.MaxInt8
	// contribDomain holds ONNX Runtime's own operators.
	contribDomain = "com.microsoft"
)

// gatedActivationOperators are a hard swish, as fuseActivation writes it.
var gatedActivationOperators = []string{"Conv", "HardSigmoid", "Mul"}

// quantizedWeights approximate the weights of a pointwise convolution.
type quantizedWeights struct {
	// integers holds int8 values, with a row per input channel and a column per output channel.
	integers []byte
	// scales has one element per output channel.
	scales []float32
	// residuals are the rounding errors, in the order of the convolution's weights.
	residuals []float32
}

// quantizePointwiseConvolutions must run after fuseElementwiseNodes. The batch size becomes 1.
func (g *graph) quantizePointwiseConvolutions() {
	for index := len(g.nodes) - 1; index >= 0; index-- {
		current := g.nodes[index]
		if !g.isPointwiseConvolution(current) || !g.hasOperators(index+1, gatedActivationOperators) {
			continue
		}
		if channelCounts := g.constants[current.inputs[weightsInputIndex]].shape[:2]; slices.Min(channelCounts) >= minQuantizedChannelCount {
			endIndex := index + 1 + len(gatedActivationOperators)
			g.nodes = slices.Replace(g.nodes, index, endIndex, g.createQuantizedLayer(current, g.nodes[endIndex-1].outputs[0])...)
		}
	}
}

// createQuantizedLayer returns the nodes that compute convolution and its hard swish into output.
func (g *graph) createQuantizedLayer(convolution *node, output string) []*node {
	input, bias := convolution.inputs[dataInputIndex], convolution.inputs[biasInputIndex]
	weights := g.constants[convolution.inputs[weightsInputIndex]]
	quantized := quantizeWeights(weights)
	integers, scales, residuals := output+".integers", output+".scales", output+".residuals"
	g.otherGraphFields = append(g.otherGraphFields,
		newInitializerField(integers, int8DataType, []int{weights.shape[1], weights.shape[0]}, quantized.integers))
	g.constants[scales] = tensor{shape: weights.shape[:1], values: quantized.scales}
	g.constants[residuals] = tensor{shape: weights.shape, values: quantized.residuals}

	mean, meanError, correctedBias := output+".mean", output+".mean_error", output+".corrected_bias"
	pixels, sums, gate, activations := output+".pixels", output+".sums", output+".sums_gate", output+".activations"
	return []*node{
		// Most of the rounding error is the residuals times each channel's mean, so that joins the bias.
		newNode("GlobalAveragePool", []string{input}, mean),
		newNode("Conv", []string{mean, residuals, bias}, meanError),
		newNode("Squeeze", []string{meanError}, correctedBias),

		newNode("Transpose", []string{input}, pixels, newIntegersAttribute("perm", 0, 2, 3, 1)),
		newNode("DynamicQuantizeMatMul", []string{pixels, integers, scales, "", correctedBias}, sums, newStringField(nodeDomainField, contribDomain)),
		newNode("HardSigmoid", []string{sums}, gate, newFloatAttribute("alpha", hardSwishSlope)),
		newNode("Mul", []string{sums, gate}, activations),
		newNode("Transpose", []string{activations}, output, newIntegersAttribute("perm", 0, 3, 1, 2)),
	}
}

func quantizeWeights(weights tensor) quantizedWeights {
	outputCount, inputCount := weights.shape[0], weights.shape[1]
	quantized := quantizedWeights{integers: make([]byte, len(weights.values))}
	for outputIndex := range outputCount {
		row := weights.values[outputIndex*inputCount:][:inputCount]
		scale := computeWeightRange(row) / maxQuantizedWeight
		quantized.scales = append(quantized.scales, scale)
		for inputIndex, weight := range row {
			integer := int8(math.Round(float64(weight / scale)))
			quantized.integers[inputIndex*outputCount+outputIndex] = byte(integer)
			quantized.residuals = append(quantized.residuals, weight-float32(integer)*scale)
		}
	}
	return quantized
}

// computeWeightRange returns the largest magnitude of a weight or of the sum of a pair. AVX2 adds
// the products of each pair in 16 bits, which saturate if its integers sum to more than 128.
func computeWeightRange(weights []float32) float32 {
	// The lower bound keeps the scale of an unused channel above zero.
	weightRange := max(slices.Max(weights), -slices.Min(weights), 1e-20)
	for index := 1; index < len(weights); index += 2 {
		pairSum := weights[index-1] + weights[index]
		weightRange = max(weightRange, pairSum, -pairSum)
	}
	return weightRange
}
