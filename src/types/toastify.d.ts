// The package ships source that does not compile under strict settings, so this describes the
// part that the app uses.
declare module "toastify-react-native" {
  export const Toast: { show(options: { text1: string; visibilityTime: number }): void };

  export default function ToastManager(props: {
    config: { default: (toast: { text1: string }) => React.ReactNode };
    useModal: boolean;
    showProgressBar: boolean;
    position: "top" | "bottom";
    topOffset: number;
  }): React.ReactNode;
}
