import { createContext, useContext } from 'react';
import { useInlineEditor } from '../Common/InlineEdit/useInlineEditor';
import PlaybackProvider from '../Common/Playback/PlaybackProvider';

const EditorContext = createContext(null);

export const useCardEditor = () => useContext(EditorContext);

/** Gives a card's rows its inline editor and, if it has audio, its player. */
const CardProvider = ({ card, children }) => {
  // Regenerating replaces unedited items, which would remove an open form with its text.
  const editor = useInlineEditor({
    lockMessage:
      card.activeJob === 'regenerate' && 'You can edit again once regenerating finishes.',
  });

  return (
    <EditorContext value={editor}>
      {card.audioPath ? <PlaybackProvider capture={card}>{children}</PlaybackProvider> : children}
    </EditorContext>
  );
};

export default CardProvider;
