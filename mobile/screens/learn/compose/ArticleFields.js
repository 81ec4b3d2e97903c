import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArticleCover } from '../../../components/artwork/covers/ArticleCover';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';
import { COVER_COUNT } from '../../../domain/articles';
import { applyMarkdownFormat, MARKDOWN_FORMATS } from '../../../domain/markdown';
import { listTopicOptions } from '../articles/articleLabels';

const BODY_LINE_COUNT = 10;

function BodyField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'body' });
  const selectionRef = useRef({ start: field.value.length, end: field.value.length });

  function applyFormat(format) {
    const placeholder = t('learn.articleEditor.formats.bold');
    field.onChange(applyMarkdownFormat(field.value, selectionRef.current, format, placeholder));
  }

  return (
    <Column gap="xs">
      <TextField
        multiline
        control={control}
        name="body"
        label={t('learn.articleEditor.body')}
        rows={BODY_LINE_COUNT}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <Row gap="xs" wrap>
        {MARKDOWN_FORMATS.map((format) => (
          <Chip
            key={format}
            label={t(`learn.articleEditor.formats.${format}`)}
            onPress={() => applyFormat(format)}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {t('learn.articleEditor.bodyHint')}
      </Text>
    </Column>
  );
}

function CoverField({ control }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const topic = useWatch({ control, name: 'topic' });
  const { field } = useController({ control, name: 'coverIndex' });
  const label = t('learn.articleEditor.cover');
  return (
    <Field label={label}>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {Array.from({ length: COVER_COUNT }, (_, coverIndex) => (
          <Touchable
            key={coverIndex}
            role="radio"
            aria-label={`${label} ${coverIndex + 1}`}
            aria-checked={coverIndex === field.value}
            onPress={() => field.onChange(coverIndex)}
            style={[
              styles.coverOption,
              { borderColor: coverIndex === field.value ? colors.primary : colors.surface },
            ]}
          >
            <ArticleCover article={{ topic, coverIndex }} style={styles.cover} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

export function ArticleFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField control={control} name="title" label={t('learn.compose.titleField')} />
        <TextField control={control} name="summary" label={t('learn.articleEditor.summary')} />
        <BodyField control={control} />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="topic"
          label={t('learn.articles.topic')}
          options={listTopicOptions(t)}
        />
        <CoverField control={control} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  coverOption: { flex: 1, padding: 2, borderWidth: 3, borderRadius: RADIUS.control },
  cover: { aspectRatio: 1, borderRadius: RADIUS.badge },
});
