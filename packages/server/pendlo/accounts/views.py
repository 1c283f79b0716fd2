"""The profile and place endpoints."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.accounts.authentication import get_request_user
from pendlo.accounts.serializers import (
    NewPlaceSerializer,
    PlaceSerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from pendlo.accounts.services import delete_account, save_place, update_place, update_profile
from pendlo.common.serializers import validate_input


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(
        operation_id="updateProfile", request=UserUpdateSerializer, responses=UserSerializer
    )
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        update_profile(user, **validate_input(UserUpdateSerializer, request.data, partial=True))
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlaceListView(APIView):
    @extend_schema(operation_id="listPlaces", responses=PlaceSerializer(many=True))
    def get(self, request: Request) -> Response:
        places = get_request_user(request).places.order_by("created_at")
        return Response(PlaceSerializer(places, many=True).data)

    @extend_schema(
        operation_id="createPlace", request=NewPlaceSerializer, responses={201: PlaceSerializer}
    )
    def post(self, request: Request) -> Response:
        values = validate_input(NewPlaceSerializer, request.data)
        place = save_place(get_request_user(request), **values)
        return Response(PlaceSerializer(place).data, status.HTTP_201_CREATED)


class PlaceDetailView(APIView):
    @extend_schema(operation_id="getPlace", responses=PlaceSerializer)
    def get(self, request: Request, place_id: UUID) -> Response:
        place = get_object_or_404(get_request_user(request).places, id=place_id)
        return Response(PlaceSerializer(place).data)

    @extend_schema(operation_id="updatePlace", request=PlaceSerializer, responses=PlaceSerializer)
    def patch(self, request: Request, place_id: UUID) -> Response:
        values = validate_input(PlaceSerializer, request.data, partial=True)
        place = update_place(get_request_user(request), place_id, **values)
        return Response(PlaceSerializer(place).data)

    @extend_schema(operation_id="deletePlace", responses={204: None})
    def delete(self, request: Request, place_id: UUID) -> Response:
        get_object_or_404(get_request_user(request).places, id=place_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
