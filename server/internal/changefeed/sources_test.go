package changefeed

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
)

func TestSources_MatchTombstoneTriggers(t *testing.T) {
	var triggerArguments []string
	err := databasetest.Open(t).Query(t.Context()).Raw(`
		SELECT substring(pg_get_triggerdef(oid) FROM 'insert_tombstone\(''(\w+)''\)')
		FROM pg_trigger WHERE tgfoid = 'insert_tombstone'::regproc`).Scan(&triggerArguments).Error
	require.NoError(t, err)

	var recordTypes []string
	for _, source := range sources {
		if record, isRecord := source.emptyRow.(model.Record); isRecord {
			recordTypes = append(recordTypes, string(record.GetRecordType()))
		}
	}

	assert.ElementsMatch(t, triggerArguments, recordTypes)
}
