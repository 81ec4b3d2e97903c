from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.functional import cached_property
from django_filters.rest_framework import DjangoFilterBackend
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community import services
from community.filters import PostFilter
from community.images import store_post_image
from community.models import Comment, MemberBlock, Post
from community.queries import CommunityQueries, annotate_author_tag
from community.serializers import (
    CommentSerializer,
    MemberBlockSerializer,
    PostImageSerializer,
    PostLikeSerializer,
    PostSerializer,
)
from core.files import build_image_response
from core.pagination import OldestFirstPagination
from core.requests import get_user, validate_body
from core.throttles import CreationThrottle


class CommunityView(APIView):
    throttle_classes = [CreationThrottle]

    @cached_property
    def queries(self) -> CommunityQueries:
        return CommunityQueries(get_user(self.request))


class PostListView(CommunityView, ListAPIView):
    # The schema generator reads the filters' model from `queryset`.
    queryset = Post.objects.none()
    serializer_class = PostSerializer
    filter_backends = [DjangoFilterBackend]
    filterset_class = PostFilter
    throttle_scope = "post_creation"

    def get_queryset(self) -> QuerySet[Post]:
        return self.queries.annotate_posts(self.queries.get_feed_posts())

    @extend_schema(responses={201: PostSerializer})
    def post(self, request: Request) -> Response:
        """Publishes a post, or sends it to review if it has a phone number or a link."""
        body = validate_body(request, PostSerializer)
        post = services.create_post(author=get_user(request), **body)
        annotated_post = self.get_queryset().get(id=post.id)
        return Response(PostSerializer(annotated_post).data, status.HTTP_201_CREATED)


class PostView(CommunityView):
    @extend_schema(responses=PostSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        posts = self.queries.annotate_posts(self.queries.get_readable_posts())
        return Response(PostSerializer(get_object_or_404(posts, id=id)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_post(author=get_user(request), post_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PostLikeView(APIView):
    @extend_schema(request=PostLikeSerializer, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        body = validate_body(request, PostLikeSerializer)
        services.set_post_like(user=get_user(request), post_id=id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentListView(CommunityView, ListAPIView):
    serializer_class = CommentSerializer
    pagination_class = OldestFirstPagination
    throttle_scope = "comment_creation"

    def get_queryset(self) -> QuerySet[Comment]:
        post = get_object_or_404(self.queries.get_readable_posts(), id=self.kwargs["id"])
        return annotate_author_tag(self.queries.get_comments().filter(post=post))

    @extend_schema(responses={201: CommentSerializer})
    def post(self, request: Request, id: UUID) -> Response:
        """Adds a comment, unless it has a phone number or a link."""
        body = validate_body(request, CommentSerializer)
        comment = services.create_comment(author=get_user(request), post_id=id, **body)
        annotated_comment = get_object_or_404(self.get_queryset(), id=comment.id)
        return Response(CommentSerializer(annotated_comment).data, status.HTTP_201_CREATED)


class CommentView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes a comment, for its author or an admin."""
        services.delete_comment(user=get_user(request), comment_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PostImageUploadView(CommunityView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_scope = "post_image_upload"

    @extend_schema(request=PostImageSerializer, responses={201: PostImageSerializer})
    def post(self, request: Request) -> Response:
        """Stores one image for the `imageIds` of a new post."""
        body = validate_body(request, PostImageSerializer)
        post_image = store_post_image(uploader=get_user(request), **body)
        return Response(PostImageSerializer(post_image).data, status.HTTP_201_CREATED)


class PostImageView(CommunityView):
    is_thumbnail = False

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        post_image = get_object_or_404(self.queries.get_readable_images(), id=id)
        return build_image_response(post_image.thumbnail if self.is_thumbnail else post_image.image)


class MemberBlockListView(ListAPIView):
    serializer_class = MemberBlockSerializer

    def get_queryset(self) -> QuerySet[MemberBlock]:
        return MemberBlock.objects.filter(blocker=get_user(self.request)).select_related("member")


class MemberBlockView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        services.block_member(blocker=get_user(request), member_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.unblock_member(blocker=get_user(request), member_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
