import {
  MAX_POST_BODY_LENGTH,
  MAX_POST_TITLE_LENGTH,
  type PostContent,
  type PostDetail,
  type PostKind,
  postKindSchema,
} from '@homeward/contracts/posts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormScreen } from '../../ui/form/form-screen';
import { PreviewButton } from '../../ui/form/preview-button';
import { TextField } from '../../ui/form/text-field';
import { moveTimeRange } from '../../ui/form/time-range';
import { type Form, useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { PhotoField } from '../photos/photo-field';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { useCoverPhoto } from './post-appearance';
import { PostArticle } from './post-article';
import {
  getInitialValues,
  postFormSchema,
  type PostFormValues,
  toPreview,
} from './post-form-values';
import { usePost } from './queries';
import { useEditPost, usePublishPost } from './staff-queries';

/** How far ahead an event can be scheduled. */
const SCHEDULE_DAY_COUNT = 180;

function EventFields({ form }: { form: Form<PostFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { fields, values } = form;

  function moveEvent(startsAt: string): void {
    form.setValues(moveTimeRange(values, startsAt));
  }

  return (
    <>
      <DateTimeField
        field={{ ...fields.startsAt, onChange: moveEvent }}
        label={t('posts.form.startsAt')}
        dayCount={SCHEDULE_DAY_COUNT}
      />
      <DateTimeField
        field={fields.endsAt}
        label={t('posts.form.endsAt')}
        dayCount={SCHEDULE_DAY_COUNT}
      />
      <TextField
        field={fields.venue}
        label={t('posts.form.venue')}
        placeholder={t('posts.form.venuePlaceholder')}
      />
      <TextField
        field={fields.capacity}
        label={t('posts.form.capacity')}
        placeholder={t('posts.form.capacityPlaceholder')}
        inputMode="numeric"
      />
    </>
  );
}

interface PostFormProps {
  kind: PostKind;
  /** Undefined for a new post. */
  post?: PostDetail;
  savePost: (content: PostContent) => Promise<unknown>;
}

function PostForm({ kind, post, savePost }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const uploads = usePhotoUploads();
  const form = useForm({
    schema: postFormSchema,
    initialValues: getInitialValues(kind, post, useCoverPhoto(post)),
    async onSubmit({ covers, ...content }) {
      await uploads.submitWithPhotos(covers, ([coverPhotoId = null]) =>
        savePost({ ...content, coverPhotoId }),
      );
      showToast({ title: t(post ? 'common.saved' : 'publishing.published') });
      navigateBack();
    },
  });
  const { fields, values } = form;

  return (
    <FormScreen
      title={post ? t(`posts.${kind}.edit`) : t(`posts.${kind}.create`)}
      form={form}
      submitLabel={t(post ? 'common.save' : 'publishing.publish')}
      secondaryAction={
        <PreviewButton>
          <PostArticle
            post={toPreview(values, post?.event?.attendeeCount)}
            cover={values.covers[0]}
          />
        </PreviewButton>
      }
    >
      <TextField
        field={fields.title}
        label={t('publishing.titleField')}
        placeholder={t('publishing.titlePlaceholder')}
        maxCodePointCount={MAX_POST_TITLE_LENGTH}
      />
      {kind === 'service' && (
        <TextField field={fields.phoneNumber} label={t('posts.form.phoneNumber')} inputMode="tel" />
      )}
      {kind === 'event' && <EventFields form={form} />}
      <TextField
        multiline
        field={fields.body}
        label={t('publishing.bodyField')}
        placeholder={t('publishing.bodyPlaceholder')}
        maxCodePointCount={MAX_POST_BODY_LENGTH}
      />
      <PhotoField
        field={fields.covers}
        label={t('posts.form.cover')}
        hint={t('posts.form.coverHint')}
        uploads={uploads}
        maxCount={1}
      />
    </FormScreen>
  );
}

export function NewPostScreen(): ReactElement {
  const kind = postKindSchema.catch('news').parse(useLocalSearchParams().kind);
  return <PostForm kind={kind} savePost={usePublishPost().mutateAsync} />;
}

export function EditPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const editPost = useEditPost(postId);

  return (
    <QueryGate title={t('common.edit')} query={usePost(postId)}>
      {(post) => <PostForm kind={post.kind} post={post} savePost={editPost.mutateAsync} />}
    </QueryGate>
  );
}
