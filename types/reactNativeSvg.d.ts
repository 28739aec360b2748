import "react-native-svg"

declare module "react-native-svg" {
  // The icon sources of phosphor-react-native pass this prop, and tsc checks them on import.
  interface SvgProps {
    className?: string
  }
}
