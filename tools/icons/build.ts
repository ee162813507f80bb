import { runCommand } from 'tools/shared/command';
import { androidResources } from './android';
import { iosCatalog } from './ios';
import { drawMarks, svgOf } from './mark';
import { picture, writeFiles } from './output';

runCommand(async () => {
  const marks = await drawMarks();
  await writeFiles('android/app/src/main/res', androidResources(marks));
  await writeFiles('ios/Zizheng/Images.xcassets', iosCatalog(marks));
  await writeFiles('assets/icon', {
    'icon.svg': svgOf(marks.rounded, 96),
    'play-store.png': picture(marks.fullBleed, 512),
  });
});
