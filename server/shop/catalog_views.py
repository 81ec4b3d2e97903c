from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django_filters.rest_framework import CharFilter, DjangoFilterBackend, FilterSet
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView, RetrieveAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsAdmin
from core.files import build_image_response
from core.requests import validate_body
from shop.catalog import replace_product_image, save_product, search_products
from shop.catalog_serializers import (
    CatalogProductSerializer,
    ProductImageSerializer,
    ProductSerializer,
)
from shop.models import Product


class ProductFilter(FilterSet):
    search = CharFilter(method="filter_search", max_length=100)

    class Meta:
        model = Product
        fields = ["category"]

    def filter_search(self, products: QuerySet[Product], name: str, text: str) -> QuerySet[Product]:
        return search_products(products, text)


class ProductListView(ListAPIView):
    """Lists the products on sale, newest first."""

    queryset = Product.objects.filter(active=True)
    serializer_class = ProductSerializer
    filter_backends = [DjangoFilterBackend]
    filterset_class = ProductFilter


class ProductView(RetrieveAPIView):
    queryset = Product.objects.filter(active=True)
    serializer_class = ProductSerializer
    lookup_field = "id"


class ProductImageView(APIView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Also serves the picture of an inactive product, which carts and orders still show."""
        return build_image_response(get_object_or_404(Product, id=id).image)


class CatalogListView(ProductListView):
    """Lists all products, inactive ones included."""

    permission_classes = [IsAdmin]
    queryset = Product.objects.all()


class CatalogProductView(RetrieveAPIView):
    permission_classes = [IsAdmin]
    queryset = Product.objects.all()
    serializer_class = CatalogProductSerializer
    lookup_field = "id"

    def put(self, request: Request, id: UUID) -> Response:
        """Adds or edits a product. Without `stockEdit` its stock stays as it is."""
        product = save_product(product_id=id, **validate_body(request, CatalogProductSerializer))
        return Response(CatalogProductSerializer(product).data)


class CatalogImageView(APIView):
    permission_classes = [IsAdmin]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(request=ProductImageSerializer, responses=ProductSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        image = validate_body(request, ProductImageSerializer)["image"]
        return Response(ProductSerializer(replace_product_image(product_id=id, image=image)).data)

    @extend_schema(responses={200: ProductSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        return Response(ProductSerializer(replace_product_image(product_id=id, image=None)).data)
