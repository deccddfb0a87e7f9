package objectstore

import (
	"context"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

const (
	blockByteCount = 512 << 10
	// maxCachedBlockCount bounds a reader's memory at 16 MB.
	maxCachedBlockCount = 32
)

// OpenSeekable returns random access to the object under key, valid until ctx ends. It downloads only the blocks
// that are read, so a page of a 200 MB PDF costs a few range requests. It is not safe for concurrent use.
func (s *Store) OpenSeekable(ctx context.Context, key string) (io.ReadSeeker, error) {
	output, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return nil, convertReadError(err, key)
	}
	reader := &rangeReader{ctx: ctx, store: s, key: key, blocksByIndex: map[int64][]byte{}}
	return io.NewSectionReader(reader, 0, aws.ToInt64(output.ContentLength)), nil
}

type rangeReader struct {
	ctx           context.Context
	store         *Store
	key           string
	blocksByIndex map[int64][]byte
}

func (r *rangeReader) ReadAt(buffer []byte, offset int64) (int, error) {
	readCount := 0
	for readCount < len(buffer) {
		position := offset + int64(readCount)
		block, err := r.getBlock(position / blockByteCount)
		if err != nil {
			return readCount, err
		}
		offsetInBlock := int(position % blockByteCount)
		if offsetInBlock >= len(block) {
			return readCount, io.EOF
		}
		readCount += copy(buffer[readCount:], block[offsetInBlock:])
	}
	return readCount, nil
}

func (r *rangeReader) getBlock(index int64) ([]byte, error) {
	if block, ok := r.blocksByIndex[index]; ok {
		return block, nil
	}
	byteRange := fmt.Sprintf("bytes=%d-%d", index*blockByteCount, (index+1)*blockByteCount-1)
	output, err := r.store.client.GetObject(r.ctx, &s3.GetObjectInput{Bucket: &r.store.bucket, Key: &r.key, Range: &byteRange})
	if err != nil {
		return nil, convertReadError(err, r.key)
	}
	defer output.Body.Close()
	block := make([]byte, min(aws.ToInt64(output.ContentLength), blockByteCount))
	if _, err := io.ReadFull(output.Body, block); err != nil {
		return nil, wrapUnavailable(err)
	}
	if len(r.blocksByIndex) == maxCachedBlockCount {
		clear(r.blocksByIndex)
	}
	r.blocksByIndex[index] = block
	return block, nil
}
