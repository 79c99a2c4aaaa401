import { buildWeb, isWebBuildCurrent } from "@/scripts/release/web";

export default async function exportWebBuild(): Promise<void> {
  if (!(await isWebBuildCurrent())) await buildWeb();
}
