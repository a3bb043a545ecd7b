import {useEffect, useRef} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';
import CardSegment from './CardSegment';
import ScreenFrame from './ScreenFrame';
import {FieldAwareScrollView} from './ScrollContent';
import SectionTitle from './SectionTitle';
import useScreenSpace from './useScreenSpace';

const renderScrollView = scrollViewProps => (
  <FieldAwareScrollView {...scrollViewProps} />
);

const renderSectionTitle = ({section: {title, detail, action}}) =>
  title ? (
    <View style={styles.sectionTitle}>
      <SectionTitle title={title} detail={detail} action={action} />
    </View>
  ) : (
    <View style={styles.sectionGap} />
  );

const renderSectionFooter = ({section}) =>
  section.footer ? <View style={styles.inset}>{section.footer}</View> : null;

/**
 * A screen whose body is a virtualized list, drawn as one card per section.
 * `sections` is [{key, data, title, detail, action, footer}], and each item of
 * `data` has an `id`. `children` precede the sections.
 * The list returns to its top when `scrollResetKey` changes.
 */
const ListScreen = ({
  header,
  footer,
  sections,
  renderRow,
  scrollResetKey,
  onEndReached,
  children,
}) => {
  const {isShort} = useScreenSpace();
  const listRef = useRef(null);
  const lastResetKeyRef = useRef(scrollResetKey);

  useEffect(() => {
    if (lastResetKeyRef.current !== scrollResetKey) {
      lastResetKeyRef.current = scrollResetKey;
      listRef.current.getScrollResponder()?.scrollTo({y: 0, animated: false});
    }
  }, [scrollResetKey]);

  return (
    <ScreenFrame header={!isShort && header} footer={footer}>
      <SectionList
        ref={listRef}
        sections={sections}
        keyExtractor={item => item.id}
        renderItem={({item, index, section}) => (
          <View style={styles.inset}>
            <CardSegment
              isFirst={index === 0}
              isLast={index === section.data.length - 1}>
              {renderRow(item, section)}
            </CardSegment>
          </View>
        )}
        renderSectionHeader={renderSectionTitle}
        renderSectionFooter={renderSectionFooter}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {isShort && header}
            {children && <View style={styles.block}>{children}</View>}
          </View>
        }
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: SPACING.lg},
  block: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  listHeader: {paddingBottom: SPACING.xs},
  content: {paddingBottom: SPACING.xl},
  sectionTitle: {paddingHorizontal: SPACING.lg, paddingVertical: 10},
  sectionGap: {height: SPACING.md},
});

export default ListScreen;
