package changefeed

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// sequenceRange selects one user's changes with after < change_sequence <= through.
type sequenceRange struct {
	userID  uuid.UUID
	after   int64
	through int64
}

// source is a table with the columns user_id and change_sequence.
type source struct {
	emptyRow any
	// textSizeSQL gives the bytes in a row's long columns. It must not read their content.
	textSizeSQL string
	fillList    func(query *gorm.DB, set *api.ChangeSet) error
}

func newSource[Row, Item any](toAPI func(Row) Item, setList func(*api.ChangeSet, *[]Item)) source {
	fillList := func(query *gorm.DB, set *api.ChangeSet) error {
		var rows []Row
		if err := query.Find(&rows).Error; err != nil {
			return fmt.Errorf("list changes of %T: %w", rows, err)
		}
		items := make([]Item, len(rows))
		for index, row := range rows {
			items[index] = toAPI(row)
		}
		setList(set, &items)
		return nil
	}
	return source{emptyRow: new(Row), textSizeSQL: "0", fillList: fillList}
}

func (s source) withTextSize(expression string) source {
	s.textSizeSQL = expression
	return s
}

// change is a position in the feed, and the index in sources of the table that holds it.
type change struct {
	ChangeSequence int64
	SourceIndex    int
	TextByteCount  int
}

type store struct {
	db *database.DB
}

func (s store) getLatestSequence(ctx context.Context, userID uuid.UUID) (int64, error) {
	var user model.User
	if err := s.db.Query(ctx).Select("change_sequence").Take(&user, "id = ?", userID).Error; err != nil {
		return 0, fmt.Errorf("get change sequence of user id=%s: %w", userID, err)
	}
	return user.ChangeSequence, nil
}

// listFirstChanges returns the first maxCount changes in the range across all sources, in one query.
func (s store) listFirstChanges(ctx context.Context, bounds sequenceRange, maxCount int) ([]change, error) {
	placeholders := make([]string, len(sources))
	subqueries := make([]any, len(sources))
	for index, source := range sources {
		placeholders[index] = "(?)"
		subqueries[index] = s.selectRange(ctx, source, bounds).
			Select(fmt.Sprintf("change_sequence, %d AS source_index, %s AS text_byte_count", index, source.textSizeSQL)).Limit(maxCount)
	}
	var changes []change
	err := s.db.Query(ctx).Table("("+strings.Join(placeholders, " UNION ALL ")+") AS changes", subqueries...).
		Order("change_sequence").Limit(maxCount).Find(&changes).Error
	if err != nil {
		return nil, fmt.Errorf("list changes after=%d: %w", bounds.after, err)
	}
	return changes, nil
}

func (s store) selectRange(ctx context.Context, source source, bounds sequenceRange) *gorm.DB {
	return s.db.Query(ctx).Model(source.emptyRow).
		Where("user_id = ? AND change_sequence > ? AND change_sequence <= ?", bounds.userID, bounds.after, bounds.through).
		Order("change_sequence")
}
