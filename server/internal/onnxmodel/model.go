// Package onnxmodel runs ONNX models that have one input, a batch of three-channel images, and one
// output, both float32.
package onnxmodel

import (
	"errors"
	"fmt"
	"os"
	"sync"

	onnxruntime "github.com/yalue/onnxruntime_go"
)

var runtimeMutex sync.Mutex

// LoadRuntime loads the ONNX Runtime shared library. A process loads it once; later calls do nothing.
func LoadRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if onnxruntime.IsInitialized() {
		return nil
	}
	onnxruntime.SetSharedLibraryPath(libraryPath)
	if err := onnxruntime.InitializeEnvironment(); err != nil {
		return fmt.Errorf("load ONNX Runtime: libraryPath=%s: %w", libraryPath, err)
	}
	return onnxruntime.DisableTelemetry()
}

// Spec says which model to open and how to run it.
type Spec struct {
	Path        string
	InputName   string
	OutputName  string
	ThreadCount int // Threads within one Run call.
	// IsQuantized computes the large pointwise convolutions in 8-bit integers, which changes the
	// output slightly. Run then takes one image at a time.
	IsQuantized bool
	// SelectClasses, if set, receives each class's bias in the final layer and returns the classes
	// to compute. The output then holds their probabilities alone, in that order.
	SelectClasses func(biases []float32) []int
}

// Model is an inference session. Run is safe for concurrent use.
type Model struct {
	session *onnxruntime.DynamicAdvancedSession
}

// Open loads a model, and rewrites it in memory to run faster and to accept any image size. Call
// LoadRuntime first.
func Open(spec Spec) (*Model, error) {
	encodedModel, err := os.ReadFile(spec.Path)
	if err != nil {
		return nil, fmt.Errorf("read model: %w", err)
	}
	rewrittenModel, err := rewriteModel(encodedModel, spec)
	if err != nil {
		return nil, fmt.Errorf("rewrite model: path=%s: %w", spec.Path, err)
	}
	return createSession(rewrittenModel, spec)
}

func rewriteModel(encodedModel []byte, spec Spec) ([]byte, error) {
	modelGraph, err := parseGraph(encodedModel)
	if err != nil {
		return nil, err
	}
	if err := modelGraph.checkStructure(); err != nil {
		return nil, err
	}
	modelGraph.declareImageInput(spec.InputName)
	modelGraph.padAveragePools()
	modelGraph.fuseElementwiseNodes()
	modelGraph.replaceUpsampling()
	if spec.IsQuantized {
		modelGraph.quantizePointwiseConvolutions()
	}
	if spec.SelectClasses != nil {
		if err := modelGraph.restrictClasses(spec.SelectClasses); err != nil {
			return nil, err
		}
	}
	return modelGraph.encodeModel(), nil
}

func createSession(encodedModel []byte, spec Spec) (*Model, error) {
	options, err := onnxruntime.NewSessionOptions()
	if err != nil {
		return nil, fmt.Errorf("create session options: %w", err)
	}
	defer options.Destroy() //nolint:errcheck // It fails only for options that were already destroyed.
	if err := errors.Join(
		options.SetIntraOpNumThreads(spec.ThreadCount),
		// A spinning thread takes a core from the other jobs of the process.
		options.AddSessionConfigEntry("session.intra_op.allow_spinning", "0"),
		options.AddSessionConfigEntry("session.set_denormal_as_zero", "1"),
		// Memory patterns are cached per input shape, and nearly every input has a new shape.
		options.SetMemPattern(false),
	); err != nil {
		return nil, fmt.Errorf("set session options: %w", err)
	}
	session, err := onnxruntime.NewDynamicAdvancedSessionWithONNXData(encodedModel, []string{spec.InputName}, []string{spec.OutputName}, options)
	if err != nil {
		return nil, fmt.Errorf("open model: path=%s: %w", spec.Path, err)
	}
	return &Model{session: session}, nil
}

// Run returns the model's output for input, both flattened in row-major order.
func (m *Model) Run(input []float32, shape ...int64) ([]float32, error) {
	inputTensor, err := onnxruntime.NewTensor(shape, input)
	if err != nil {
		return nil, fmt.Errorf("create tensor: shape=%v: %w", shape, err)
	}
	outputs := []onnxruntime.Value{nil}
	if err := errors.Join(m.session.Run([]onnxruntime.Value{inputTensor}, outputs), inputTensor.Destroy()); err != nil {
		return nil, fmt.Errorf("run model: shape=%v: %w", shape, err)
	}
	outputTensor, isFloat32 := outputs[0].(*onnxruntime.Tensor[float32])
	if !isFloat32 {
		return nil, errors.Join(fmt.Errorf("run model: output type=%T is not a float32 tensor", outputs[0]), outputs[0].Destroy())
	}
	// The data of an output tensor is Go memory, so it outlives the tensor.
	output := outputTensor.GetData()
	return output, outputTensor.Destroy()
}

// Close frees the session.
func (m *Model) Close() error {
	return m.session.Destroy()
}
