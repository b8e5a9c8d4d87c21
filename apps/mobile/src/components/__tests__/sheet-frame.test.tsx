import { isIos } from '../../../testing/phone';
import { withRealScreens } from '../../../testing/screens';

withRealScreens();

test("a toast is drawn in a sheet's own window on Android, and above all windows on iOS", () => {
  const { render } = require('@testing-library/react-native/pure');
  const { Modal } = require('react-native');
  const { Toaster } = require('sonner-native');
  const { Shell } = require('../shell');
  const { SheetFrame } = require('../sheets/sheet-frame');
  const screen = render(
    <Shell>
      <SheetFrame label="Sheet" onClose={() => {}} />
    </Shell>,
  );
  expect(screen.UNSAFE_getByType(Modal).findAllByType(Toaster)).toHaveLength(isIos ? 0 : 1);
});
