package changefeed

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
)

func listSourceRecords() []model.Record {
	var records []model.Record
	for _, source := range sources {
		if record, isRecord := source.emptyRow.(model.Record); isRecord {
			records = append(records, record)
		}
	}
	return records
}

func TestSources_CoverEveryRecordType(t *testing.T) {
	specification, err := api.GetSpec()
	require.NoError(t, err)
	var recordTypes []any
	for _, record := range listSourceRecords() {
		recordTypes = append(recordTypes, string(record.GetRecordType()))
	}

	assert.ElementsMatch(t, specification.Components.Schemas["RecordType"].Value.Enum, recordTypes)
}

func TestSources_HaveTombstoneTriggers(t *testing.T) {
	var definitions string
	err := databasetest.Open(t).Query(t.Context()).
		Raw("SELECT string_agg(pg_get_triggerdef(oid), '; ') FROM pg_trigger WHERE NOT tgisinternal").Scan(&definitions).Error
	require.NoError(t, err)

	for _, record := range listSourceRecords() {
		assert.Contains(t, definitions, "insert_tombstone('"+string(record.GetRecordType())+"')")
	}
}
