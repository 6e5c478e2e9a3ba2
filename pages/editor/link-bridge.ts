import { LinkBridge } from '@10play/tentap-editor/web';
import type { Mark } from '@tiptap/core';

/**
 * Renders links with `data-href` in place of `href`. A web view may preconnect to the host of an
 * `href` on touch, and a content security policy does not prevent that.
 */
export const InertLinkBridge = LinkBridge.clone();

InertLinkBridge.tiptapExtension = (LinkBridge.tiptapExtension as Mark).extend({
  inclusive: false,
  addAttributes: () => ({
    href: {
      parseHTML: (element) => element.getAttribute('href') ?? element.dataset.href,
      renderHTML: ({ href }) => ({ 'data-href': href as string }),
    },
    title: { parseHTML: (element) => element.getAttribute('title') },
  }),
  parseHTML: () => [{ tag: 'a[href]' }, { tag: 'a[data-href]' }],
  renderHTML: ({ HTMLAttributes }) => ['a', HTMLAttributes, 0],
});

// tentap's `set-link` needs a selection. With an empty selection, `href` is inserted as the link text.
InertLinkBridge.onBridgeMessage = (editor, message, sendReply) => {
  const { type, payload: href }: { type: string; payload: string | null } = message;
  if (type === 'set-link' && href && editor.state.selection.empty && !editor.isActive('link')) {
    const link = { type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] };
    return editor.chain().focus().insertContent(link).run();
  }
  return LinkBridge.onBridgeMessage?.(editor, message, sendReply) ?? false;
};
