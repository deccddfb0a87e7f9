package main

import (
	"math"
	"math/rand/v2"

	"dogear/server/internal/studyengine/retrieval"
)

const (
	epochCount          = 20
	initialLearningRate = 0.5
	l2Penalty           = 2e-5
	// weightScale rounds the written weights to two decimal places.
	weightScale = 100
)

// example holds the features of each alternative of one choice. The first is the expected one.
type example [][]retrieval.Feature

func newExample(expected []retrieval.Feature, others ...[]retrieval.Feature) example {
	return append(example{expected}, others...)
}

// fitWeights maximises the softmax likelihood of the expected alternatives with AdaGrad.
func fitWeights(examples []example) retrieval.Weights {
	// One of an example's first two alternatives has features, and all have the same names.
	features := examples[0][0]
	if features == nil {
		features = examples[0][1]
	}
	weights := make([]float64, len(features))
	squaredGradientSums := make([]float64, len(features))
	random := rand.New(rand.NewPCG(1, 1))
	for range epochCount {
		for _, exampleIndex := range random.Perm(len(examples)) {
			for index, gradient := range examples[exampleIndex].calculateGradient(weights) {
				gradient += l2Penalty * weights[index]
				squaredGradientSums[index] += gradient * gradient
				weights[index] -= initialLearningRate * gradient / math.Sqrt(1+squaredGradientSums[index])
			}
		}
	}
	weightsByName := retrieval.Weights{}
	for index, feature := range features {
		weightsByName[feature.Name] = roundWeight(weights[index])
	}
	return weightsByName
}

func roundWeight(weight float64) float64 {
	return math.Round(weight*weightScale) / weightScale
}

// calculateGradient returns the gradient of the example's negative log-likelihood.
func (e example) calculateGradient(weights []float64) []float64 {
	odds := make([]float64, len(e))
	totalOdds := 0.0
	for alternativeIndex, features := range e {
		score := 0.0
		for index, feature := range features {
			score += weights[index] * feature.Value
		}
		odds[alternativeIndex] = math.Exp(score)
		totalOdds += odds[alternativeIndex]
	}
	gradient := make([]float64, len(weights))
	for alternativeIndex, features := range e {
		residual := odds[alternativeIndex] / totalOdds
		if alternativeIndex == 0 {
			residual--
		}
		for index, feature := range features {
			gradient[index] += residual * feature.Value
		}
	}
	return gradient
}
