// The package declares types only for its index.
declare module "iconsax-react-native/dist/cjs/*" {
  import type { Icon } from "iconsax-react-native";

  const IconComponent: Icon;
  export default IconComponent;
}
