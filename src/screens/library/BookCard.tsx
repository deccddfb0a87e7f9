import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { BookMenu } from './BookMenu';
import { BookSummary } from './BookSummary';
import type { BookOutline } from '../../store/libraryOutline';

export const BookCard = memo(({ outline }: { outline: BookOutline }) => {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('Book', { bookId: outline.book.id })}
        onLongPress={() => setIsMenuVisible(true)}
        accessibilityActions={[
          { name: 'longpress', label: t('library.optionsFor', { title: outline.book.title }) },
        ]}
        onAccessibilityAction={() => setIsMenuVisible(true)}
      >
        <Card style={styles.card}>
          <BookSummary outline={outline} />
        </Card>
      </Touchable>
      <BookMenu
        outline={outline}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14 },
});
