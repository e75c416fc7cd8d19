from unfold.sites import UnfoldAdminSite

# No model is registered. Every page is a view in urls.py, and every write calls a service.
site = UnfoldAdminSite(name="staff")
