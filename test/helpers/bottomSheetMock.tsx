import {Portal, PortalProvider} from '@gorhom/portal';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's mock, with the portal that the real modal renders through. */
module.exports = {
  ...libraryMock,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ref, children}) => (
    <libraryMock.BottomSheetModal ref={ref}>
      <Portal>{children}</Portal>
    </libraryMock.BottomSheetModal>
  ),
};
