import { reportAs } from '@homeward/contracts/common';
import { type Building, formatBuildingName } from '@homeward/contracts/compounds';
import {
  MAX_NOTICE_BODY_LENGTH,
  MAX_NOTICE_TITLE_LENGTH,
  noticeCategorySchema,
  type NoticeContent,
  type NoticeEdit,
  noticeEditSchema,
} from '@homeward/contracts/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { MultipleChoiceField, SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { PreviewButton } from '../../ui/form/preview-button';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { NoticeArticle } from './notice-article';

const EMPTY_NOTICE: NoticeContent = {
  category: 'general',
  title: '',
  body: '',
  isPinned: false,
  buildingIds: [],
};

const noticeFormSchema = noticeEditSchema
  .extend({ audience: z.enum(['compound', 'buildings']) })
  .refine(({ audience, buildingIds }) => audience === 'compound' || buildingIds.length > 0, {
    ...reportAs('selectionRequired'),
    path: ['buildingIds'],
  })
  .transform(({ audience, ...notice }) =>
    audience === 'compound' ? { ...notice, buildingIds: [] } : notice,
  );

interface NoticeFormProps {
  /** Undefined for a new notice. */
  notice?: NoticeContent;
  buildings: Building[];
  saveNotice: (notice: NoticeEdit) => Promise<unknown>;
}

export function NoticeForm({ notice, buildings, saveNotice }: NoticeFormProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const showToast = useToast();
  const form = useForm({
    schema: noticeFormSchema,
    initialValues: {
      ...(notice ?? EMPTY_NOTICE),
      audience: notice?.buildingIds.length ? 'buildings' : 'compound',
      shouldNotifyAgain: false,
    },
    async onSubmit(values) {
      await saveNotice(values);
      showToast({ title: t(notice ? 'common.saved' : 'publishing.published') });
      navigateBack();
    },
  });
  const { fields, values } = form;
  const hasBuildings = values.audience === 'buildings';
  const buildingNames = buildings
    .filter(({ id }) => hasBuildings && values.buildingIds.includes(id))
    .map(({ name }) => name);

  return (
    <FormScreen
      title={t(notice ? 'notices.form.edit' : 'notices.form.create')}
      form={form}
      submitLabel={t(notice ? 'common.save' : 'publishing.publish')}
      secondaryAction={
        <PreviewButton>
          <NoticeArticle notice={{ ...values, buildingNames }} />
        </PreviewButton>
      }
    >
      <TextField
        field={fields.title}
        label={t('publishing.titleField')}
        placeholder={t('publishing.titlePlaceholder')}
        maxCodePointCount={MAX_NOTICE_TITLE_LENGTH}
      />
      <TextField
        multiline
        field={fields.body}
        label={t('publishing.bodyField')}
        placeholder={t('publishing.bodyPlaceholder')}
        maxCodePointCount={MAX_NOTICE_BODY_LENGTH}
      />
      <SingleChoiceField
        field={fields.category}
        label={t('notices.form.category')}
        options={noticeCategorySchema.options.map((value) => ({
          value,
          label: t(`notices.categories.${value}`),
        }))}
      />
      <SingleChoiceField
        field={fields.audience}
        label={t('notices.form.audience')}
        options={[
          { value: 'compound', label: t('notices.allResidents') },
          { value: 'buildings', label: t('notices.form.someBuildings') },
        ]}
      />
      {hasBuildings && (
        <MultipleChoiceField
          field={fields.buildingIds}
          label={t('notices.form.buildings')}
          options={buildings.map(({ id, name }) => ({
            value: id,
            label: formatBuildingName(name, language),
          }))}
        />
      )}
      <RowGroup>
        <SwitchRow
          field={fields.isPinned}
          title={t('notices.form.pin')}
          subtitle={t('notices.form.pinHint')}
        />
        {notice && (
          <SwitchRow
            field={fields.shouldNotifyAgain}
            title={t('notices.form.notifyAgain')}
            subtitle={t('notices.form.notifyAgainHint')}
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}
