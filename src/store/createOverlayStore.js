import { createStore } from 'zustand';

/** Holds what is shown above the screens: at most one dialog, sheet, toast and busy indicator. */
export function createOverlayStore() {
  let lastId = 0;

  function addId(options) {
    lastId += 1;
    return { ...options, id: lastId };
  }

  return createStore((set, get) => ({
    dialog: null,
    // A closed sheet stays here until its exit animation ends.
    sheet: null,
    isSheetOpen: false,
    toast: null,
    // The y coordinate where the focused screen's content ends. A toast sits just above it.
    contentBottom: null,
    busyLabel: null,
    touchBlock: null,

    actions: {
      /** Takes the props of Dialog. Resolves to true or the chosen value, or to false if cancelled. */
      showDialog(options) {
        get().dialog?.resolve(false);
        get().actions.blockTouches();
        return new Promise((resolve) => set({ dialog: addId({ ...options, resolve }) }));
      },

      closeDialog(result) {
        get().dialog?.resolve(result);
        get().actions.blockTouches();
        set({ dialog: null });
      },

      /** Takes `{ title, renderContent(closeSheet), hasOwnGestures }`. */
      openSheet(options) {
        get().actions.blockTouches();
        set({ sheet: addId(options), isSheetOpen: true });
      },

      closeSheet() {
        get().actions.blockTouches();
        set({ isSheetOpen: false });
      },

      removeSheet(sheetId) {
        if (get().sheet?.id === sheetId) set({ sheet: null, isSheetOpen: false });
      },

      /** Takes `{ message, amountYen, detail, canUndo, isError }`; only `message` is required. */
      showToast: (options) => set({ toast: addId(options) }),
      hideToast: () => set({ toast: null }),

      /** Call it when an action is tried again, so that its earlier failure does not stay on screen. */
      hideErrorToast() {
        if (get().toast?.isError) set({ toast: null });
      },

      setContentBottom: (contentBottom) => set({ contentBottom }),

      setBusyLabel: (busyLabel) => set({ busyLabel }),

      /** Removes the dialog, the sheet and the toast, after one of them failed to render. */
      dismissOverlays() {
        get().dialog?.resolve(false);
        set({ dialog: null, sheet: null, isSheetOpen: false, toast: null });
      },

      /** Call it when a tap puts another control under the finger. TouchBlocker ends the block. */
      blockTouches: () => set({ touchBlock: addId({}) }),
      unblockTouches: () => set({ touchBlock: null }),
    },
  }));
}
