import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { createMarkdownStyles } from './markdownStyles';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { useToast } from '../../../components/toast';
import { getSafeLinkHost, normalizeBoldMarkers } from '../../../domain/markdown';
import { joinDetails } from '../../../locales/formatters';
import { useServices } from '../../../store/dependencies';

const MARKDOWN_PARSER = MarkdownIt({ html: false });

/** Names the host and asks before opening `url`. An unsafe link is plain text. */
function ExternalLink({ url, children }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const host = getSafeLinkHost(url);

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('learn.link.title'),
      message: t('learn.link.message', { host }),
      confirmLabel: t('learn.link.open'),
    });
    if (isConfirmed) await linking.openWebPage(url).catch(showError);
  }

  if (!host) return <NativeText>{children}</NativeText>;
  return (
    <NativeText role="link" onPress={handlePress} style={styles.link}>
      {children}
    </NativeText>
  );
}

/** Loading an image would give its host the reader's IP address, so it is shown as a link. */
function ImageLink({ src, alt }) {
  const { t } = useTranslation();
  return (
    <ExternalLink url={src}>
      <Text>{joinDetails([t('learn.link.image'), alt])}</Text>
    </ExternalLink>
  );
}

const renderLink = (node, children) => (
  <ExternalLink key={node.key} url={node.attributes.href}>
    {children}
  </ExternalLink>
);

const RENDER_RULES = {
  link: renderLink,
  blocklink: renderLink,
  image: (node) => <ImageLink key={node.key} {...node.attributes} />,
  // A hard break already ends its text group, and a paragraph stacks its groups.
  hardbreak: () => null,
  textgroup: (node, children, [parent]) => (
    <NativeText key={node.key} role={parent.type.startsWith('heading') ? 'heading' : undefined}>
      {children}
    </NativeText>
  ),
};

export function ArticleMarkdown({ markdown }) {
  const theme = useTheme();
  const markdownStyles = useMemo(() => createMarkdownStyles(theme), [theme]);
  return (
    <Markdown
      markdownit={MARKDOWN_PARSER}
      rules={RENDER_RULES}
      style={markdownStyles}
      mergeStyle={false}
    >
      {normalizeBoldMarkers(markdown)}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
