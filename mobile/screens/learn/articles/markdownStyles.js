import { RADIUS, SPACING } from '../../../constants/theme';

/** Returns the styles of react-native-markdown-display, by node type. */
export function createMarkdownStyles({ colors, typography }) {
  const { fontSize, lineHeight, ...boldFont } = typography.bodyStrong;
  const heading = { ...typography.header, marginTop: SPACING.md };
  const subheading = { ...typography.section, fontSize: 17, marginTop: SPACING.sm };
  const list = { gap: SPACING.sm };
  const listMarker = { ...boldFont, color: colors.primary, minWidth: 24, paddingRight: SPACING.xs };
  const cell = { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 };
  const codeBlock = {
    padding: SPACING.md,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.neutralTint,
  };
  return {
    body: { ...typography.body, fontSize: 17, lineHeight: 27, color: colors.text, gap: SPACING.md },
    paragraph: {},
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: boldFont,
    // The bundled Inter has no italic face, and iOS does not synthesise one.
    em: { fontFamily: 'System', fontStyle: 'italic' },
    link: {},
    blockquote: {
      gap: SPACING.sm,
      padding: SPACING.lg,
      borderRadius: RADIUS.control,
      backgroundColor: colors.primaryTint,
    },
    bullet_list: list,
    ordered_list: list,
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    code_inline: { backgroundColor: colors.neutralTint },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { height: 1, backgroundColor: colors.border },
    table: {
      ...typography.body,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADIUS.control,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    thead: { ...boldFont, marginTop: -1, backgroundColor: colors.neutralTint },
    tr: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
    th: cell,
    td: cell,
  };
}
