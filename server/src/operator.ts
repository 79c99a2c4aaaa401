import { closePlatform, openPlatform } from "./open-platform";
import { contextOf } from "./platform/context";
import { readSettings } from "./platform/settings";
import { exitWith, StartupError } from "./platform/startup-error";
import { commands } from "./subjects";

const [name, ...words] = process.argv.slice(2);
const command = commands.find((candidate) => candidate.name === name);
const help = [
  "Usage: npm run operator -- <command>",
  ...commands.map(({ name, usage, summary }) => `\n  ${name} ${usage}\n    ${summary}`),
].join("\n");

try {
  if (command) {
    const platform = await openPlatform(readSettings(process.env));
    await command.run(contextOf(platform), words, console.log);
    await closePlatform(platform);
  } else if (name === undefined || /^(--)?help$/.test(name)) {
    console.log(help);
  } else {
    throw new StartupError(`There is no command "${name}".\n${help}`);
  }
} catch (error) {
  exitWith(error);
}
