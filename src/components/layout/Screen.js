import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';
import useScreenSpace from './useScreenSpace';

/**
 * A scrolling screen. In a short window the header scrolls with the content.
 */
const Screen = ({header, footer, children}) => {
  const {isShort} = useScreenSpace();
  return (
    <ScreenFrame header={!isShort && header} footer={footer}>
      <ScrollContent header={isShort && header}>{children}</ScrollContent>
    </ScreenFrame>
  );
};

export default Screen;
