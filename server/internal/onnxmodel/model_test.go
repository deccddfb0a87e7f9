package onnxmodel_test

import (
	"math"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
	"dogear/server/internal/onnxmodel"
)

const inputHeight, inputWidth = 48, 320

var modelCases = []struct {
	fileName, outputName string
	height               int
}{
	{fileName: "ch_PP-OCRv4_rec_infer.onnx", outputName: "softmax_11.tmp_0", height: inputHeight},
	{fileName: "ch_PP-OCRv4_det_infer.onnx", outputName: "sigmoid_0.tmp_0", height: 2 * inputHeight},
}

func readModel(t *testing.T, fileName, outputName string) (onnxmodel.Spec, []byte) {
	t.Helper()
	config, err := extraction.FindNodeModulesConfig()
	require.NoError(t, err)
	require.NoError(t, onnxmodel.LoadRuntime(config.RuntimeLibraryPath))
	spec := onnxmodel.Spec{Path: filepath.Join(config.ModelDirectory, fileName), InputName: "x", OutputName: outputName, ThreadCount: 1}
	encodedModel, err := os.ReadFile(spec.Path)
	require.NoError(t, err)
	return spec, encodedModel
}

// runOnText runs model on a line of black "H" shapes on white, and closes it.
func runOnText(t *testing.T, model *onnxmodel.Model, height int) []float32 {
	t.Helper()
	channel := slices.Repeat([]float32{1}, height*inputWidth)
	for y := 8; y < 30; y++ {
		for x := range inputWidth {
			if column := x % 24; column < 18 && (column < 3 || column >= 15 || y/3 == 6) {
				channel[y*inputWidth+x] = -1
			}
		}
	}
	output, err := model.Run(slices.Repeat(channel, 3), 1, 3, int64(height), inputWidth)
	require.NoError(t, err)
	require.NoError(t, model.Close())
	return output
}

func TestOpenPreservesTheOutputOfTheModelFile(t *testing.T) {
	for _, current := range modelCases {
		t.Run(current.fileName, func(t *testing.T) {
			spec, encodedModel := readModel(t, current.fileName, current.outputName)
			original, err := onnxmodel.CreateSession(encodedModel, spec)
			require.NoError(t, err)
			rewritten, err := onnxmodel.Open(spec)
			require.NoError(t, err)

			expected, actual := runOnText(t, original, current.height), runOnText(t, rewritten, current.height)

			require.Greater(t, slices.Max(expected), float32(0.5))
			require.Len(t, actual, len(expected))
			maxDifference := 0.0
			for index := range expected {
				maxDifference = max(maxDifference, math.Abs(float64(actual[index]-expected[index])))
			}
			require.Less(t, maxDifference, 0.001)
		})
	}
}

func TestQuantizationChangesTheProbabilitiesOnlySlightly(t *testing.T) {
	const stepCount, maxMeanDistance = inputWidth / 8, 0.05
	spec, _ := readModel(t, modelCases[0].fileName, modelCases[0].outputName)
	exact, err := onnxmodel.Open(spec)
	require.NoError(t, err)
	spec.IsQuantized = true
	quantized, err := onnxmodel.Open(spec)
	require.NoError(t, err)

	expected, actual := runOnText(t, exact, inputHeight), runOnText(t, quantized, inputHeight)

	// The total variation distance between the distributions of each step.
	meanDistance := 0.0
	for index := range expected {
		meanDistance += math.Abs(float64(actual[index]-expected[index])) / 2 / stepCount
	}
	require.Positive(t, meanDistance)
	require.Less(t, meanDistance, maxMeanDistance)
}

func TestFusionReplacesEveryHardSwish(t *testing.T) {
	for _, current := range modelCases {
		t.Run(current.fileName, func(t *testing.T) {
			_, encodedModel := readModel(t, current.fileName, current.outputName)

			counts, err := onnxmodel.CountFusedOperators(encodedModel)

			require.NoError(t, err)
			require.Positive(t, counts["HardSigmoid"])
			require.Zero(t, counts["Clip"])
		})
	}
}

func TestOpenAcceptsALowerInputThanTheModelFileDeclares(t *testing.T) {
	const stepCount, classCount = inputWidth / 8, 6625
	spec, _ := readModel(t, modelCases[0].fileName, modelCases[0].outputName)
	model, err := onnxmodel.Open(spec)
	require.NoError(t, err)

	output := runOnText(t, model, 32)

	require.Len(t, output, stepCount*classCount)
	require.Greater(t, slices.Max(output), float32(0.5))
}

func TestSelectedClassesKeepTheirRelativeProbabilities(t *testing.T) {
	const blankClass, spaceClass, classCount = 0, 6624, 6625
	spec, _ := readModel(t, modelCases[0].fileName, modelCases[0].outputName)
	complete, err := onnxmodel.Open(spec)
	require.NoError(t, err)
	spec.SelectClasses = func([]float32) []int { return []int{spaceClass, blankClass} }
	restricted, err := onnxmodel.Open(spec)
	require.NoError(t, err)

	completeOutput, restrictedOutput := runOnText(t, complete, inputHeight), runOnText(t, restricted, inputHeight)

	require.Len(t, restrictedOutput, len(completeOutput)/classCount*2)
	for step := range len(restrictedOutput) / 2 {
		expectedRatio := completeOutput[step*classCount+spaceClass] / completeOutput[step*classCount+blankClass]
		require.InEpsilon(t, expectedRatio, restrictedOutput[2*step]/restrictedOutput[2*step+1], 0.001)
	}
}

func TestOpenNamesATruncatedModelFile(t *testing.T) {
	spec, encodedModel := readModel(t, modelCases[0].fileName, modelCases[0].outputName)
	spec.Path = filepath.Join(t.TempDir(), "truncated.onnx")
	require.NoError(t, os.WriteFile(spec.Path, encodedModel[:len(encodedModel)/2], 0o600))

	_, err := onnxmodel.Open(spec)

	require.ErrorContains(t, err, "truncated.onnx")
}
