import type { BridgeState, EditorBridge } from '@10play/tentap-editor';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Outdent from 'lucide-react-native/icons/list-indent-decrease';
import Indent from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Redo from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Quote from 'lucide-react-native/icons/text-quote';
import Underline from 'lucide-react-native/icons/underline';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Action, Command, Glyph } from '../../../../ui';

export interface ToolbarItem extends Command {
  icon: Glyph;
  /** Defined only for toggles. */
  isActive?: boolean;
}

function createButton(label: string, icon: Glyph, onPress: Action, isEnabled = false): ToolbarItem {
  return { label, icon, onPress, disabled: !isEnabled };
}

function createToggle(label: string, icon: Glyph, onPress: Action, isActive = false): ToolbarItem {
  return { label, icon, onPress, isActive };
}

/** `state` is empty until the editor page has loaded. */
export function buildToolbarGroups(
  editor: EditorBridge,
  state: Partial<BridgeState>,
  onEditLink: Action,
): ToolbarItem[][] {
  function createHeadingToggle(level: 1 | 2 | 3, icon: Glyph) {
    const isActive = state.headingLevel === level;
    return createToggle(`Heading ${level}`, icon, () => editor.toggleHeading(level), isActive);
  }

  return [
    [
      createButton('Undo', Undo, editor.undo, state.canUndo),
      createButton('Redo', Redo, editor.redo, state.canRedo),
    ],
    [
      createToggle('Bold', Bold, editor.toggleBold, state.isBoldActive),
      createToggle('Italic', Italic, editor.toggleItalic, state.isItalicActive),
    ],
    [
      createToggle('Checklist', ListTodo, editor.toggleTaskList, state.isTaskListActive),
      createToggle('Bulleted list', List, editor.toggleBulletList, state.isBulletListActive),
      createToggle(
        'Numbered list',
        ListOrdered,
        editor.toggleOrderedList,
        state.isOrderedListActive,
      ),
    ],
    [
      createHeadingToggle(1, Heading1),
      createHeadingToggle(2, Heading2),
      createHeadingToggle(3, Heading3),
    ],
    [
      createToggle('Underline', Underline, editor.toggleUnderline, state.isUnderlineActive),
      createToggle('Strikethrough', Strikethrough, editor.toggleStrike, state.isStrikeActive),
      createToggle('Code', Code, editor.toggleCode, state.isCodeActive),
      createButton('Link', Link, onEditLink, state.isReady),
      createToggle('Quote', Quote, editor.toggleBlockquote, state.isBlockquoteActive),
    ],
    [
      state.canLiftTaskListItem
        ? createButton('Outdent', Outdent, editor.liftTaskListItem, true)
        : createButton('Outdent', Outdent, editor.lift, state.canLift),
      state.canSinkTaskListItem
        ? createButton('Indent', Indent, editor.sinkTaskListItem, true)
        : createButton('Indent', Indent, editor.sink, state.canSink),
    ],
  ];
}
