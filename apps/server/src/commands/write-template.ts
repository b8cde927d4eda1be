import { writeFile } from 'node:fs/promises';
import { type Language, languageSchema } from '@homeward/contracts/common';
import type { ImportKind } from '@homeward/contracts/imports';
import { Argument, Command, Option } from 'commander';
import { TABLE_FORMATS } from '../spreadsheets/formats';
import { writeWorkbook } from '../spreadsheets/write-workbook';

export const writeTemplateCommand = new Command('write-template')
  .description('Write an empty spreadsheet for an import. Needs no database.')
  .addArgument(new Argument('<kind>').choices(Object.keys(TABLE_FORMATS)))
  .argument('<file>', 'the XLSX file to create, which must not exist')
  .addOption(new Option('--language <language>').choices(languageSchema.options).default('zh'))
  .action(async (kind: ImportKind, filePath: string, { language }: { language: Language }) => {
    const { instructions, header } = TABLE_FORMATS[kind].template[language];
    await writeFile(filePath, writeWorkbook([[instructions], header]), { flag: 'wx' });
  });
