from rest_framework.routers import SimpleRouter

from voices.views import VoiceViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("voices", VoiceViewSet)

urlpatterns = router.urls
