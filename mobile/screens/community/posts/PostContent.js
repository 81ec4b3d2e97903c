import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ImageGrid } from '../images/ImageGrid';
import { Byline } from '../members/Byline';

const SUMMARY_LINE_COUNT = 6;

/** A post's author, text and images. With `onOpen`, the text is shortened and opens the post. */
export function PostContent({ post, onOpen }) {
  const { t } = useTranslation();
  const authoredText = (
    <Column gap="md">
      <Byline content={post} detail={t(`community.topics.${post.topic}`)} />
      {post.text ? (
        <Text selectable={!onOpen} numberOfLines={onOpen ? SUMMARY_LINE_COUNT : undefined}>
          {post.text}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <>
      {onOpen ? <Touchable onPress={onOpen}>{authoredText}</Touchable> : authoredText}
      {post.images.length > 0 && <ImageGrid images={post.images} />}
    </>
  );
}
